export interface SerialQueue {
    /** Runs `task` after every earlier task has resolved or rejected. */
    enqueue: <T>(task: () => Promise<T>) => Promise<T>;
    waitUntilIdle: () => Promise<unknown>;
}

export const createSerialQueue = (): SerialQueue => {
    let lastTask: Promise<unknown> = Promise.resolve();
    return {
        enqueue: (task) => {
            const result = lastTask.then(task);
            // The caller handles a rejection through `result`.
            lastTask = result.catch(() => undefined);
            return result;
        },
        waitUntilIdle: () => lastTask,
    };
};
