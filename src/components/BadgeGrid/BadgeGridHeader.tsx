import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BadgeQuery } from '../../domain/badges';
import { VISIT_STATUSES } from '../../domain/parkFilters';
import type { Progress } from '../../domain/progress';
import { Chip } from '../Chip/Chip';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { BadgeSortButton } from './BadgeSortButton';
import { useStyles } from './style';

interface BadgeGridHeaderProps {
    query: BadgeQuery;
    /** The progress within `query.region`. */
    progress: Progress;
    onChange(fields: Partial<BadgeQuery>): void;
}

export function BadgeGridHeader({ query, progress, onChange }: BadgeGridHeaderProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const regionName = query.region && t(`passport.regions.${query.region}`);
    const isFiltered = query.region !== null || query.visitStatus !== 'all';

    // Without visits there is nothing to filter or sort by.
    if (progress.visitCount === 0 && !isFiltered) {
        return <SectionHeader title={t('passport.allBadges')} />;
    }
    return (
        <>
            <SectionHeader
                title={t('passport.allBadges')}
                action={
                    <>
                        {regionName !== null && (
                            <Chip
                                role="button"
                                label={regionName}
                                aria-label={t('passport.clearRegion', { region: regionName })}
                                trailingIcon="close"
                                isSelected
                                onPress={() => onChange({ region: null })}
                                style={styles.regionChip}
                            />
                        )}
                        <BadgeSortButton
                            value={query.sortOrder}
                            onChange={(sortOrder) => onChange({ sortOrder })}
                        />
                    </>
                }
            />
            <View style={styles.chips}>
                {VISIT_STATUSES.map((visitStatus) => (
                    <Chip
                        key={visitStatus}
                        role="radio"
                        label={t(`passport.filters.${visitStatus}`, { ...progress })}
                        isSelected={visitStatus === query.visitStatus}
                        onPress={() => onChange({ visitStatus })}
                    />
                ))}
            </View>
        </>
    );
}
