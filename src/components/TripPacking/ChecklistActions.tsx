import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PackingCategory } from '../../domain/packingItem';
import { useAppNavigation } from '../../navigation/routes';
import { AddButton } from '../Button/AddButton';
import { Icon } from '../Icon/Icon';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface ChecklistActionsProps {
    tripId: string;
    /** The initial category of a new item. */
    category: PackingCategory;
    isEditing: boolean;
    onToggleEditing(): void;
}

export function ChecklistActions({
    tripId,
    category,
    isEditing,
    onToggleEditing,
}: ChecklistActionsProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const isStacked = useIsStackedLayout();
    return (
        <View style={styles.checklistActions}>
            <Touchable
                aria-label={isEditing ? t('common.done') : t('packing.editList')}
                onPress={onToggleEditing}
                style={styles.iconButton}
            >
                {isEditing ? (
                    <Text preset="headline" color="positiveText">
                        {t('common.done')}
                    </Text>
                ) : (
                    <View style={styles.editCircle}>
                        <Icon name="playlist-edit" />
                    </View>
                )}
            </Touchable>
            {!isEditing && (
                <AddButton
                    label={t('common.add')}
                    aria-label={t('packingEditor.newTitle')}
                    isLabelHidden={isStacked}
                    onPress={() => navigation.navigate('PackingItemEditor', { tripId, category })}
                />
            )}
        </View>
    );
}
