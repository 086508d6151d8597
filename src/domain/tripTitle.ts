import type { Park } from './park';

/** A blank `title` defaults to the name of `park`. */
export function resolveTripTitle(title: string, park: Pick<Park, 'name'>): string {
    return title.trim() || park.name;
}
