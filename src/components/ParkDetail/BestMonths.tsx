import type { ReactNode } from 'react';
import type { Park } from '../../domain/park';
import { useFormatter } from '../../store/hooks';
import { MonthChart } from '../MonthChart/MonthChart';
import { SectionHeader } from '../SectionHeader/SectionHeader';

export function BestMonths({ park }: { park: Park }): ReactNode {
    const { t, formatMonthRanges } = useFormatter();
    return (
        <>
            <SectionHeader
                title={t('parkMonths.title')}
                caption={formatMonthRanges(park.bestMonths)}
            />
            <MonthChart park={park} />
        </>
    );
}
