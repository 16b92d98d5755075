import type { ReactNode } from 'react';

import { ThemedText } from './ThemedText';

interface ErrorTextProps {
    message: string | undefined;
}

export const ErrorText = ({ message }: ErrorTextProps): ReactNode =>
    message !== undefined && (
        <ThemedText
            role="alert"
            aria-live="polite"
            variant="caption"
            tone="error"
        >
            {message}
        </ThemedText>
    );
