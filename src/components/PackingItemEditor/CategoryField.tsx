import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PACKING_CATEGORIES, type PackingCategory } from '../../domain/packingItem';
import type { PackingForm } from '../../domain/packingList';
import { Chip } from '../Chip/Chip';
import { FormField } from '../Form/FormField';
import type { IconName } from '../Icon/Icon';
import { styles } from './style';

const CATEGORY_ICONS: Record<PackingCategory, IconName> = {
    essentials: 'bag-personal-outline',
    clothing: 'tshirt-crew-outline',
    trail: 'hiking',
    camp: 'tent',
};

export function CategoryField(): ReactNode {
    const { t } = useTranslation();
    const { field } = useController<PackingForm, 'category'>({ name: 'category' });
    return (
        <FormField label={t('packingEditor.category')}>
            <View role="radiogroup" aria-label={t('packingEditor.category')} style={styles.chips}>
                {PACKING_CATEGORIES.map((category) => (
                    <Chip
                        key={category}
                        role="radio"
                        icon={CATEGORY_ICONS[category]}
                        label={t(`packing.categories.${category}`)}
                        isSelected={category === field.value}
                        onPress={() => field.onChange(category)}
                        style={styles.chip}
                    />
                ))}
            </View>
        </FormField>
    );
}
