import { MAX_CUE_LATENESS_MS } from '@src/core/cues/cue';
import type { Services } from '@src/services/Services';

import { attemptCall } from './attemptCall';
import type { CueRequest } from './notificationContent';

/** A notification is cancelled, and its cue becomes live, this long before it is due. */
export const HANDOVER_LEAD_MS = 2000;

const MAX_CANCEL_ATTEMPT_COUNT = 3;

/** A notification that is, or may be, pending in the OS. */
interface ScheduledEntry {
    request: CueRequest;
    /** Two calls for one id could complete out of order, so none overlap. */
    isBusy: boolean;
    cancelAttemptCount: number;
}

export interface CueNotifications {
    /** Sets the expected notifications; at most `capacity` are ever pending. */
    setRequests: (requests: CueRequest[], capacity: number) => void;
    /** Starts the schedule and cancel calls that the requests need now. */
    reconcileRequests: () => void;
    /** While true for a cue, its notification delivers it; else it is live. */
    hasNotification: (cueId: string) => boolean;
    /** Also removes presented notifications and those of an earlier process. */
    clear: () => Promise<void>;
    waitUntilIdle: () => Promise<void>;
}

export const createCueNotifications = (
    services: Services,
    canPlayLocked: () => boolean,
): CueNotifications => {
    const { notifier } = services;
    const entries = new Map<string, ScheduledEntry>();
    const pendingCalls = new Set<Promise<void>>();
    let requests = new Map<string, CueRequest>();
    let capacity = 0;
    let clearCount = 0;

    const scheduleEntry = async ({
        request,
    }: ScheduledEntry): Promise<void> => {
        const result = await attemptCall(
            services,
            'notifier.schedule',
            async () => {
                const { ok } = await notifier.schedule(request);
                if (ok && !entries.has(request.id)) {
                    // The call exceeded its timeout, which made the cue live.
                    await notifier.cancel(request.id);
                }
                return ok;
            },
        );
        if (!result?.value) {
            entries.delete(request.id);
            requests.delete(request.id);
        }
    };

    const cancelEntry = async (entry: ScheduledEntry): Promise<void> => {
        const { id, trigger } = entry.request;
        entry.cancelAttemptCount += 1;
        const result = await attemptCall(services, 'notifier.cancel', () =>
            notifier.cancel(id),
        );
        // After `fireAt` the notification may have fired, so its entry stays.
        if (result && Date.now() < trigger.fireAt) {
            entries.delete(id);
        }
    };

    const startCall = (
        entry: ScheduledEntry,
        call: typeof cancelEntry,
    ): void => {
        entry.isBusy = true;
        const pendingCall = call(entry).then(() => {
            entry.isBusy = false;
            pendingCalls.delete(pendingCall);
            reconcileRequests();
        });
        pendingCalls.add(pendingCall);
    };

    const shouldCancel = (entry: ScheduledEntry, now: number): boolean => {
        const { request, cancelAttemptCount } = entry;
        const leadMs = request.trigger.fireAt - now;
        if (leadMs <= 0 || cancelAttemptCount >= MAX_CANCEL_ATTEMPT_COUNT) {
            return false;
        }
        const isOutdated = requests.get(request.id) !== request;
        return isOutdated || (leadMs <= HANDOVER_LEAD_MS && canPlayLocked());
    };

    const reconcileRequests = (): void => {
        const now = Date.now();
        for (const [id, entry] of entries) {
            if (entry.isBusy) {
                continue;
            }
            if (now - entry.request.trigger.fireAt > MAX_CUE_LATENESS_MS) {
                entries.delete(id);
            } else if (shouldCancel(entry, now)) {
                startCall(entry, cancelEntry);
            }
        }
        for (const [id, request] of requests) {
            const hasCapacity = clearCount === 0 && entries.size < capacity;
            const isDueSoon = request.trigger.fireAt - now <= HANDOVER_LEAD_MS;
            if (hasCapacity && !isDueSoon && !entries.has(id)) {
                const entry = { request, isBusy: false, cancelAttemptCount: 0 };
                entries.set(id, entry);
                startCall(entry, scheduleEntry);
            }
        }
    };

    /** Returns the equal request of an entry, so that `!==` finds a change. */
    const reuseRequest = (request: CueRequest): CueRequest => {
        const previous = entries.get(request.id)?.request;
        return previous && JSON.stringify(previous) === JSON.stringify(request)
            ? previous
            : request;
    };

    const waitUntilIdle = async (): Promise<void> => {
        while (pendingCalls.size > 0) {
            await Promise.all(pendingCalls);
        }
    };

    return {
        setRequests: (newRequests, newCapacity) => {
            capacity = newCapacity;
            requests = new Map(
                newRequests.map((request) => [
                    request.id,
                    reuseRequest(request),
                ]),
            );
            reconcileRequests();
        },
        reconcileRequests,
        hasNotification: (cueId) => entries.has(cueId),
        clear: async () => {
            // Scheduling waits, or `cancelAll` could remove a new run's cues.
            clearCount += 1;
            await waitUntilIdle();
            await attemptCall(services, 'notifier.cancelAll', () =>
                notifier.cancelAll('cue'),
            );
            clearCount -= 1;
            reconcileRequests();
        },
        waitUntilIdle,
    };
};
