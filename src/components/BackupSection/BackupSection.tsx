import type { ReactNode } from 'react';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectTrips, selectVisitCount } from '../../store/records.selectors';
import { ListCard } from '../Card/ListCard';
import { ListRow } from '../ListRow/ListRow';
import { SectionHeader } from '../SectionHeader/SectionHeader';
import { useBackupActions } from './useBackupActions';

export function BackupSection(): ReactNode {
    const { t, joinFacts } = useFormatter();
    const visitCount = useAppSelector(selectVisitCount);
    const tripCount = useAppSelector((state) => selectTrips(state).length);
    const { runningAction, startExport, startImport } = useBackupActions();
    const exportSummary = joinFacts(
        t('backup.visitCount', { count: visitCount }),
        t('backup.tripCount', { count: tripCount }),
        t('backup.jsonFile'),
    );
    return (
        <>
            <SectionHeader title={t('backup.title')} caption={t('backup.caption')} />
            <ListCard>
                <ListRow
                    icon="tray-arrow-up"
                    title={t('backup.export')}
                    subtitle={runningAction === 'export' ? t('backup.working') : exportSummary}
                    onPress={startExport}
                />
                <ListRow
                    icon="tray-arrow-down"
                    title={t('backup.import')}
                    subtitle={
                        runningAction === 'import' ? t('backup.working') : t('backup.importHint')
                    }
                    onPress={startImport}
                />
            </ListCard>
        </>
    );
}
