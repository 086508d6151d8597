import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectLanguage } from '../../store/locale.selectors';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { ThemePicker } from '../ThemePicker/ThemePicker';
import { SettingField } from './SettingField';
import { UnitsToggle } from './UnitsToggle';

export function AppearanceCard(): ReactNode {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const language = useAppSelector(selectLanguage);
    const isSystemLanguage = useAppSelector((state) => state.settings.language === 'system');
    return (
        <ListCard>
            <ListRow
                icon="translate"
                title={t('settings.language')}
                subtitle={isSystemLanguage ? t('settings.followsDevice') : undefined}
                value={LANGUAGE_NAMES[language]}
                onPress={() => navigation.navigate('LanguagePicker')}
            />
            <SettingField label={t('settings.theme')}>
                <ThemePicker />
            </SettingField>
            <SettingField label={t('settings.units')}>
                <UnitsToggle />
            </SettingField>
        </ListCard>
    );
}
