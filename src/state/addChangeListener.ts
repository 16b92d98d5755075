import type { StoreApi } from 'zustand';

/** Calls `listener` after each change of `field` in `store`. */
export const addChangeListener = <State>(
    store: StoreApi<State>,
    field: keyof State,
    listener: () => void,
): (() => void) =>
    store.subscribe((state, previousState) => {
        if (state[field] !== previousState[field]) {
            listener();
        }
    });
