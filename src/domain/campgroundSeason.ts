const MONTH_NAMES =
    'january february march april may june july august september october november december'.split(
        ' ',
    );
const BOUNDARY_PATTERN = /^(?:(early|mid|late)[ -])?([a-z]+)$/;

export interface SeasonBoundary {
    /** 1 for January. */
    month: number;
    qualifier?: 'early' | 'mid' | 'late';
}

/** Parses an English `season` of the form "Late May to mid-October". */
export function parseSeason(season: string): { from: SeasonBoundary; to: SeasonBoundary } | null {
    const boundaries = season.toLowerCase().split(' to ').map(parseBoundary);
    const [from, to] = boundaries;
    return from && to && boundaries.length === 2 ? { from, to } : null;
}

function parseBoundary(text: string): SeasonBoundary | null {
    const [, qualifier, monthName = ''] = BOUNDARY_PATTERN.exec(text) ?? [];
    const month = MONTH_NAMES.indexOf(monthName) + 1;
    return month === 0 ? null : { month, qualifier: qualifier as SeasonBoundary['qualifier'] };
}
