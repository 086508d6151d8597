import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { PackingCategory } from '../../domain/packingItem';
import type { Trip } from '../../domain/trip';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPackingKeys } from '../../store/packing.selectors';
import { AddButton } from '../Button/AddButton';
import { ListCard } from '../Card/ListCard';
import { Icon } from '../Icon/Icon';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { ChecklistRow } from './ChecklistRow';
import { useStyles } from './style';

interface PackingSectionProps {
    trip: Trip;
    category: PackingCategory;
}

export function PackingSection({ trip, category }: PackingSectionProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isStacked = useIsStackedLayout();
    const [isEditing, setIsEditing] = useState(false);
    const entryKeys = useAppSelector(
        (state) => selectPackingKeys(state, trip, category),
        shallowEqual,
    );
    const title = t(`packing.categories.${category}`);

    return (
        <>
            <SectionHeader
                title={title}
                action={
                    <View style={styles.sectionActions}>
                        <Touchable
                            aria-label={
                                isEditing
                                    ? t('common.done')
                                    : t('packing.editCategory', { category: title })
                            }
                            onPress={() => setIsEditing(!isEditing)}
                            style={styles.iconButton}
                        >
                            {isEditing ? (
                                <Text preset="headline" color="positiveText">
                                    {t('common.done')}
                                </Text>
                            ) : (
                                <Icon name="playlist-edit" size={24} color="textSecondary" />
                            )}
                        </Touchable>
                        <AddButton
                            label={t('common.add')}
                            aria-label={t('packing.addToCategory', { category: title })}
                            isLabelHidden={isStacked}
                            onPress={() =>
                                navigation.navigate('PackingItemEditor', {
                                    tripId: trip.id,
                                    category,
                                })
                            }
                        />
                    </View>
                }
            />
            <ListCard>
                {entryKeys.map((key) => (
                    <ChecklistRow key={key} trip={trip} entryKey={key} isEditing={isEditing} />
                ))}
            </ListCard>
        </>
    );
}
