import type { Services } from '@src/services/Services';

const CALL_TIMEOUT_MS = 5000;

/**
 * Runs `call`, and never rejects or hangs. Resolves with null, after logging,
 * when `call` throws, rejects or exceeds `CALL_TIMEOUT_MS`.
 */
export const attemptCall = async <T>(
    { lifecycle, logError }: Services,
    callName: string,
    call: () => Promise<T>,
): Promise<{ value: T } | null> => {
    let cancelTimeout = (): void => undefined;
    const timeout = new Promise<never>((_, reject) => {
        cancelTimeout = lifecycle.startTimeout(
            () => reject(new Error(`Timeout after ${CALL_TIMEOUT_MS} ms`)),
            CALL_TIMEOUT_MS,
        );
    });
    try {
        return { value: await Promise.race([call(), timeout]) };
    } catch (error) {
        logError(`${callName} failed`, error);
        return null;
    } finally {
        cancelTimeout();
    }
};
