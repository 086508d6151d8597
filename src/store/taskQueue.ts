export interface TaskQueue {
    /** Runs `task` after every earlier task has settled. */
    enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
    let tail: Promise<unknown> = Promise.resolve();
    return {
        enqueue(task) {
            const result = tail.then(task);
            // The caller receives a rejection through `result`; later tasks still run.
            tail = Promise.allSettled([result]);
            return result;
        },
    };
}
