import type { ReactNode } from 'react';

import { Banner } from '@src/components/ui/Banner';
import type { Session } from '@src/core/history/schema';
import {
    isSessionTooShort,
    MIN_STOPPED_SESSION_SEC,
} from '@src/core/run/buildSession';
import { useSessionsStore } from '@src/state/hooks';

interface SaveNoticeProps {
    session: Session;
}

/** Says why `session` is not in History, if it is not. */
export const SaveNotice = ({ session }: SaveNoticeProps): ReactNode => {
    const saveSessions = useSessionsStore((state) => state.saveSessions);
    const hasSaveFailed = useSessionsStore(
        (state) =>
            state.hasSaveFailed &&
            state.unsavedSessions.some(({ id }) => id === session.id),
    );

    if (isSessionTooShort(session)) {
        return (
            <Banner
                tone="warning"
                icon="information-circle"
                title="Too short to save"
                message={`Runs stopped in the first ${MIN_STOPPED_SESSION_SEC} seconds stay out of your history.`}
            />
        );
    }
    return (
        hasSaveFailed && (
            <Banner
                tone="error"
                icon="alert-circle"
                title="Not saved yet"
                message="This session isn't in your history. Check that this device has free space."
                action={{
                    label: 'Retry',
                    onPress: () => void saveSessions([session]),
                }}
            />
        )
    );
};
