import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NO_FILTERS } from '../../domain/parkFilters';
import type { ParkSortOrder } from '../../domain/parkSort';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { ActivityField } from './ActivityField';
import { FeeAndCrowdField } from './FeeAndCrowdField';
import type { FilterFieldProps } from './filterFieldProps';
import { MonthField } from './MonthField';
import { ReservationField } from './ReservationField';
import { SortField } from './SortField';
import { useStyles } from './style';
import { VisitStatusField } from './VisitStatusField';

/** Every field, or the one field that a chip or the sort button opens. */
export type FilterSheetScope = 'all' | 'bestMonth' | 'activity' | 'sortOrder';

interface FilterSheetProps extends FilterFieldProps {
    scope: FilterSheetScope;
    sortOrder: ParkSortOrder;
    resultCount: number;
    onChangeSortOrder(sortOrder: ParkSortOrder): void;
    onClose(): void;
}

/** Each change applies at once. A sheet with one single-choice field closes on the choice. */
export function FilterSheet({
    scope,
    sortOrder,
    resultCount,
    onChangeSortOrder,
    onClose,
    ...fieldProps
}: FilterSheetProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const showButton = (
        <Button
            label={t('parkFilters.showResults', { count: resultCount })}
            onPress={onClose}
            style={styles.showButton}
        />
    );

    switch (scope) {
        case 'bestMonth':
            return (
                <Sheet title={t('parkFilters.bestMonth')} onClose={onClose}>
                    <MonthField
                        filters={fieldProps.filters}
                        onChange={(changes) => {
                            fieldProps.onChange(changes);
                            onClose();
                        }}
                    />
                </Sheet>
            );
        case 'sortOrder':
            return (
                <Sheet title={t('parkFilters.sortOrder')} onClose={onClose}>
                    <SortField
                        value={sortOrder}
                        onChange={(value) => {
                            onChangeSortOrder(value);
                            onClose();
                        }}
                    />
                </Sheet>
            );
        case 'activity':
            return (
                <Sheet title={t('parkFilters.activity')} footer={showButton} onClose={onClose}>
                    <ActivityField {...fieldProps} />
                </Sheet>
            );
        case 'all':
            return (
                <Sheet
                    title={t('parkFilters.title')}
                    onClose={onClose}
                    footer={
                        <View style={styles.footer}>
                            <Button
                                variant="muted"
                                label={t('parkFilters.clearAll')}
                                onPress={() => fieldProps.onChange(NO_FILTERS)}
                                style={styles.clearButton}
                            />
                            {showButton}
                        </View>
                    }
                >
                    <Section title={t('parkFilters.visitStatus')}>
                        <VisitStatusField {...fieldProps} />
                    </Section>
                    <ReservationField {...fieldProps} />
                    <Section title={t('parkFilters.bestMonth')}>
                        <MonthField {...fieldProps} />
                    </Section>
                    <Section title={t('parkFilters.activity')}>
                        <ActivityField {...fieldProps} />
                    </Section>
                    <Section title={t('parkFilters.feesAndCrowds')}>
                        <FeeAndCrowdField {...fieldProps} />
                    </Section>
                    <Section title={t('parkFilters.sortOrder')}>
                        <SortField value={sortOrder} onChange={onChangeSortOrder} />
                    </Section>
                </Sheet>
            );
    }
}

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.section}>
            <Text role="heading" preset="headline">
                {title}
            </Text>
            {children}
        </View>
    );
}
