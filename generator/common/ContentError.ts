/** Invalid or missing input. Commands print its problems without a stack trace. */
export class ContentError extends Error {
    readonly problems: string[];

    constructor(problems: string[]) {
        super(problems.join('\n'));
        this.name = 'ContentError';
        this.problems = problems;
    }
}

export function assertNoProblems(problems: string[]): void {
    if (problems.length > 0) {
        throw new ContentError(problems);
    }
}

/** Maps `items`, and throws the problems of all failing items as one `ContentError`. */
export function mapCollectingProblems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item) => Result,
): Result[] {
    const results: Result[] = [];
    const problems: string[] = [];
    for (const item of items) {
        try {
            results.push(mapItem(item));
        } catch (error) {
            if (!(error instanceof ContentError)) {
                throw error;
            }
            problems.push(...error.problems);
        }
    }
    assertNoProblems(problems);
    return results;
}
