import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, resolveLanguage } from '../../domain/language';
import { useSetting } from '../../providers/useSetting';
import { useAppSelector } from '../../store/hooks';
import { ListCard } from '../Card/ListCard';
import { RadioRow } from '../RadioRow/RadioRow';
import { StackScreen } from '../Screen/StackScreen';
import { styles } from './style';

// The collation is fixed, so that the rows keep their order when the language changes.
const collator = new Intl.Collator('en');
const SORTED_LANGUAGES = [...LANGUAGES].sort((first, second) =>
    collator.compare(LANGUAGE_NAMES[first], LANGUAGE_NAMES[second]),
);

export function LanguagePickerScreen(): ReactNode {
    const { t } = useTranslation();
    const [selectedLanguage, saveLanguage] = useSetting('language');
    const languageTags = useAppSelector((state) => state.environment.languageTags);
    return (
        <StackScreen title={t('settings.language')}>
            <View role="radiogroup" aria-label={t('settings.language')} style={styles.cards}>
                <ListCard>
                    <RadioRow
                        title={t('settings.followsDevice')}
                        subtitle={LANGUAGE_NAMES[resolveLanguage(languageTags)]}
                        isSelected={selectedLanguage === 'system'}
                        onPress={() => saveLanguage('system')}
                    />
                </ListCard>
                <ListCard>
                    {SORTED_LANGUAGES.map((language) => (
                        <RadioRow
                            key={language}
                            title={LANGUAGE_NAMES[language]}
                            accessibilityLanguage={language}
                            isSelected={language === selectedLanguage}
                            onPress={() => saveLanguage(language)}
                        />
                    ))}
                </ListCard>
            </View>
        </StackScreen>
    );
}
