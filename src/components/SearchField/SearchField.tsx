import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { prepareSearchIndex } from '../../store/parks.thunks';
import { Icon } from '../Icon/Icon';
import { TextInput } from '../TextInput/TextInput';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface SearchFieldProps {
    /** Also the accessibility label. */
    placeholder: string;
    value: string;
    onChangeText(text: string): void;
    style?: StyleProp<ViewStyle>;
}

/** The input of every park search. */
export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    return (
        <View style={[styles.field, style]}>
            <Icon name="magnify" size={22} color="textSecondary" />
            <TextInput
                {...inputProps}
                role="searchbox"
                aria-label={inputProps.placeholder}
                autoCorrect={false}
                autoCapitalize="none"
                enterKeyHint="search"
                onFocus={() => dispatch(prepareSearchIndex())}
                style={styles.input}
            />
            {inputProps.value !== '' && (
                <Touchable
                    aria-label={t('common.clearSearch')}
                    onPress={() => inputProps.onChangeText('')}
                    style={styles.clearButton}
                >
                    <Icon name="close-circle" color="textSecondary" />
                </Touchable>
            )}
        </View>
    );
}
