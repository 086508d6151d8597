import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { UserData } from '../../domain/changeSet';
import { hasImportedChanges, IMPORT_OUTCOMES, type ImportCounts } from '../../domain/importReport';
import type { Formatter } from '../../i18n/formatter';
import type { ScreenProps, TabRoutes } from '../../navigation/routes';
import { useFormatter } from '../../store/hooks';
import { Button } from '../Button/Button';
import { ListCard } from '../Card/ListCard';
import { FormFooter } from '../EditorScreen/FormFooter';
import { EmptyState } from '../EmptyState/EmptyState';
import type { IconName } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { useStyles } from './style';

const ROWS: { recordType: keyof UserData; icon: IconName; tabName?: keyof TabRoutes }[] = [
    { recordType: 'visits', icon: 'check-decagram-outline', tabName: 'Passport' },
    { recordType: 'trips', icon: 'bag-personal-outline', tabName: 'Trips' },
    { recordType: 'reservations', icon: 'ticket-confirmation-outline' },
    { recordType: 'planItems', icon: 'hiking' },
    { recordType: 'packingItems', icon: 'format-list-checks' },
];

export function ImportReportScreen({ navigation, route }: ScreenProps<'ImportReport'>): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { report } = route.params;
    const hasChanges = hasImportedChanges(report);
    const rows = ROWS.filter(({ recordType }) =>
        Object.values(report[recordType]).some((count) => count > 0),
    );
    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <EmptyState
                    icon={hasChanges ? 'check-bold' : 'equal'}
                    title={hasChanges ? t('importReport.title') : t('importReport.unchangedTitle')}
                    message={
                        hasChanges ? t('importReport.message') : t('importReport.unchangedMessage')
                    }
                />
                {rows.length > 0 && (
                    <ListCard>
                        {rows.map(({ recordType, icon, tabName }) => (
                            <ListRow
                                key={recordType}
                                icon={icon}
                                title={t(`importReport.recordTypes.${recordType}`)}
                                subtitle={formatCounts(report[recordType], formatter)}
                                onPress={
                                    tabName && (() => navigation.popTo('Tabs', { screen: tabName }))
                                }
                            />
                        ))}
                    </ListCard>
                )}
            </ScrollView>
            <FormFooter>
                <Button label={t('common.done')} onPress={navigation.goBack} />
            </FormFooter>
        </View>
    );
}

/** "3 added · 1 unchanged". */
function formatCounts(counts: ImportCounts, { t, joinFacts }: Formatter): string {
    const facts = IMPORT_OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) =>
        t(`importReport.outcomes.${outcome}`, { count: counts[outcome] }),
    );
    return joinFacts(...facts);
}
