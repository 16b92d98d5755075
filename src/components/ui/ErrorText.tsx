import type { ReactNode } from 'react';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
    message: string | undefined;
}

export const ErrorText = ({ message }: ErrorTextProps): ReactNode => {
    useAnnouncement(message);
    return (
        message !== undefined && (
            <ThemedText role="alert" variant="caption" tone="error">
                {message}
            </ThemedText>
        )
    );
};
