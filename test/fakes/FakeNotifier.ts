import { Platform } from 'react-native';

import type {
    NotificationGroup,
    NotificationRequest,
    Notifier,
    NotifierEvent,
    NotifierListener,
    OngoingContent,
} from '@src/services/Notifier';

import type { FakeNotificationCenter } from './FakeNotificationCenter';
import type { FakeProcess } from './FakeProcess';

export interface NotifierBehavior {
    getOutcome: (
        method: keyof Notifier,
    ) => 'resolve' | 'reject' | 'throw' | 'hang';
    /** Unequal latencies make calls complete out of order. */
    getLatencyMs: (method: keyof Notifier) => number;
}

/** Connects one process to the notification center, and records its calls. */
export class FakeNotifier implements Notifier {
    calls: (keyof Notifier)[] = [];
    private listener: NotifierListener = async () => {};

    constructor(
        private process: FakeProcess,
        private center: FakeNotificationCenter,
        private behavior: NotifierBehavior,
    ) {}

    schedule = (request: NotificationRequest) =>
        this.runCall('schedule', () => ({
            ok:
                this.center.permission === 'granted' &&
                this.center.add(request),
        }));

    cancel = (id: string) =>
        this.runCall('cancel', () => this.center.remove(id));

    cancelAll = (group: NotificationGroup, keptIds?: string[]) =>
        this.runCall('cancelAll', () =>
            this.center.removeGroup(group, keptIds),
        );

    showOngoing = (content: OngoingContent) =>
        this.runCall('showOngoing', () => this.setOngoing(content));

    updateOngoing = (content: OngoingContent) =>
        this.runCall('updateOngoing', () => this.setOngoing(content));

    clearOngoing = () =>
        this.runCall('clearOngoing', () => this.setOngoing(null));

    getPermission = () =>
        this.runCall('getPermission', () => this.center.permission);

    requestPermission = () =>
        this.runCall('requestPermission', () => {
            if (this.center.permission === 'undetermined') {
                this.center.promptCount += 1;
                this.center.permission = this.center.promptAnswer;
            }
            return this.center.permission;
        });

    setListener = (listener: NotifierListener) => {
        this.listener = listener;
    };

    emit(event: NotifierEvent) {
        this.process.wake();
        void this.listener(event);
    }

    private setOngoing(content: OngoingContent | null) {
        this.center.ongoing = content;
        this.process.isServiceRunning =
            Platform.OS === 'android' && content !== null;
    }

    private runCall<T>(
        method: keyof Notifier,
        applyEffect: () => T,
    ): Promise<T> {
        this.calls.push(method);
        const outcome = this.behavior.getOutcome(method);
        const error = new Error(`notifier.${method} was set to ${outcome}`);
        if (outcome === 'throw') {
            throw error;
        }
        return new Promise((resolve, reject) => {
            const completeCall = () => {
                if (outcome === 'reject') {
                    this.process.runOrDefer(() => reject(error));
                } else if (outcome === 'resolve' && this.process.isAlive) {
                    const result = applyEffect();
                    this.process.runOrDefer(() => resolve(result));
                }
            };
            const latencyMs = this.behavior.getLatencyMs(method);
            if (latencyMs > 0) {
                setTimeout(completeCall, latencyMs);
            } else {
                completeCall();
            }
        });
    }
}
