import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { UserData } from '../../domain/changeSet';
import { hasImportedChanges, IMPORT_OUTCOMES, type ImportCounts } from '../../domain/importReport';
import type { Formatter } from '../../i18n/formatter';
import type { ScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../store/hooks';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { EmptyState } from '../EmptyState/EmptyState';
import type { IconName } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { StackScreen } from '../Screen/StackScreen';
import { styles } from './style';

const ROWS: { recordType: keyof UserData; icon: IconName }[] = [
    { recordType: 'visits', icon: 'check-decagram-outline' },
    { recordType: 'trips', icon: 'bag-personal-outline' },
    { recordType: 'reservations', icon: 'ticket-confirmation-outline' },
    { recordType: 'planItems', icon: 'hiking' },
    { recordType: 'packingItems', icon: 'format-list-checks' },
];

export function ImportReportScreen({ navigation, route }: ScreenProps<'ImportReport'>): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { report } = route.params;
    const hasChanges = hasImportedChanges(report);
    const rows = ROWS.filter(({ recordType }) =>
        Object.values(report[recordType]).some((count) => count > 0),
    );
    return (
        <StackScreen>
            <View style={styles.content}>
                <EmptyState
                    icon={hasChanges ? 'check-bold' : 'equal'}
                    title={hasChanges ? t('importReport.title') : t('importReport.unchangedTitle')}
                    message={
                        hasChanges ? t('importReport.message') : t('importReport.unchangedMessage')
                    }
                />
                {rows.length > 0 && (
                    <ListCard>
                        {rows.map(({ recordType, icon }) => (
                            <ListRow
                                key={recordType}
                                icon={icon}
                                title={t(`importReport.recordTypes.${recordType}`)}
                                subtitle={formatCounts(report[recordType], formatter)}
                            />
                        ))}
                    </ListCard>
                )}
                <Button label={t('common.done')} onPress={navigation.goBack} />
            </View>
        </StackScreen>
    );
}

/** "3 added · 1 unchanged". */
function formatCounts(counts: ImportCounts, { t, joinFacts }: Formatter): string {
    const facts = IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) =>
        t(`importReport.outcomes.${outcome}`, { count: counts[outcome] }),
    );
    return joinFacts(...facts);
}
