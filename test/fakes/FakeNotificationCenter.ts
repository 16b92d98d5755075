import type {
    NotificationPermission,
    NotificationRequest,
    OngoingContent,
} from '@src/services/Notifier';

/** The notifications in the OS. They persist when the process of the app ends. */
export class FakeNotificationCenter {
    permission: NotificationPermission = 'granted';
    /** What the user answers to the permission prompt. */
    promptAnswer: NotificationPermission = 'granted';
    promptCount = 0;
    pending = new Map<string, NotificationRequest>();
    maxPendingCount = 0;
    presented: NotificationRequest[] = [];
    ongoing: OngoingContent | null = null;

    private timeouts = new Map<string, ReturnType<typeof setTimeout>>();

    constructor(private onFire: (request: NotificationRequest) => void) {}

    /** Replaces a request with the same id. One with a past date never fires. */
    add(request: NotificationRequest) {
        const { id, trigger } = request;
        this.remove(id);
        if ('fireAt' in trigger) {
            if (trigger.fireAt <= Date.now()) {
                return false;
            }
            const fireNotification = () => {
                this.remove(id);
                if (this.permission === 'granted') {
                    this.onFire(request);
                }
            };
            this.timeouts.set(
                id,
                setTimeout(fireNotification, trigger.fireAt - Date.now()),
            );
        }
        this.pending.set(id, request);
        this.maxPendingCount = Math.max(
            this.maxPendingCount,
            this.pending.size,
        );
        return true;
    }

    remove(id: string) {
        clearTimeout(this.timeouts.get(id));
        this.timeouts.delete(id);
        this.pending.delete(id);
    }

    removeGroup(group: string, keptIds: string[] = []) {
        this.listPending(group)
            .filter(({ id }) => !keptIds.includes(id))
            .forEach(({ id }) => this.remove(id));
        this.presented = this.presented.filter(
            ({ id }) => !id.startsWith(`${group}:`),
        );
    }

    listPending(group: string) {
        return [...this.pending.values()].filter(({ id }) =>
            id.startsWith(`${group}:`),
        );
    }

    getVisibleOngoing() {
        return this.permission === 'granted' ? this.ongoing : null;
    }
}
