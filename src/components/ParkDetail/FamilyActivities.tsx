import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FamilyActivityKind, Park } from '../../domain/park';
import { Card } from '../Card/Card';
import type { IconName } from '../Icon/Icon';
import { IconTile } from '../Icon/IconTile';
import { useIsStackedLayout } from '../Screen/useIsStackedLayout';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { Text } from '../Text/Text';
import { useStyles } from './style';

const KIND_ICONS: Record<FamilyActivityKind, IconName> = {
    ranger: 'star-circle-outline',
    walk: 'walk',
    wildlife: 'paw',
    water: 'waves',
    stars: 'telescope',
    history: 'bank-outline',
    ride: 'map-marker-path',
    cave: 'flashlight',
    sand: 'sun-angle-outline',
    snow: 'snowflake',
};

export function FamilyActivities({ park }: { park: Park }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    return (
        <>
            <SectionHeader title={t('parkDetail.familyTitle')} />
            <View style={styles.familyGrid}>
                {park.familyActivities.map((activity, index) => (
                    <Card
                        key={activity}
                        style={[styles.familyTile, isStacked && styles.wideFamilyTile]}
                    >
                        <IconTile
                            icon={KIND_ICONS[park.familyActivityKinds[index]!]}
                            tone="warning"
                        />
                        <Text preset="label" style={styles.familyLabel}>
                            {activity}
                        </Text>
                    </Card>
                ))}
            </View>
        </>
    );
}
