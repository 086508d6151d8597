import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '../../providers/useSetting';
import { useIsLargeText } from '../../store/hooks';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';
import { ThemePreview } from './ThemePreview';

const THEMES = ['system', 'light', 'dark'] as const;

export function ThemePicker(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const [selectedTheme, saveTheme] = useSetting('theme');
    return (
        <View
            role="radiogroup"
            aria-label={t('settings.theme')}
            style={[styles.options, !isLargeText && styles.horizontalOptions]}
        >
            {THEMES.map((theme) => {
                const label = t(`settings.themes.${theme}`);
                const isSelected = theme === selectedTheme;
                return (
                    <Touchable
                        key={theme}
                        role="radio"
                        aria-label={label}
                        aria-checked={isSelected}
                        haptic="selection"
                        onPress={() => saveTheme(theme)}
                        style={isLargeText ? styles.rowOption : styles.columnOption}
                    >
                        <View
                            style={[
                                styles.frame,
                                isLargeText && styles.rowFrame,
                                isSelected && styles.selectedFrame,
                            ]}
                        >
                            <ThemePreview theme={theme} />
                        </View>
                        <View style={styles.caption}>
                            {isSelected && (
                                <Icon name="check-circle" size={16} color="positiveText" />
                            )}
                            <Text
                                preset="label"
                                color={isSelected ? 'positiveText' : 'textSecondary'}
                                style={styles.label}
                            >
                                {label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
