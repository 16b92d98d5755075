import { createSerialQueue } from '@src/core/collections/createSerialQueue';
import { hashText } from '@src/core/text/hashText';
import type { KeyValueStorage } from '@src/services/Services';

import type { Decoded, Decoder } from './decoders';

export interface StorageContext {
    storage: KeyValueStorage;
    /** Called once per invalid value, after it was copied to a backup key. */
    onInvalidValue: () => void;
}

export interface StoredValue<T> {
    load: () => Promise<T>;
    /** Writes and resolves with the result of `transform`; null removes the key. */
    update: (transform: (value: T) => T) => Promise<T>;
}

const decodeText = <T>(text: string, decoder: Decoder<T>): Decoded<T> => {
    let json: unknown;
    try {
        json = JSON.parse(text);
    } catch {
        return { value: decoder.emptyValue, isComplete: false };
    }
    return decoder.decode(json);
};

/**
 * Gives serialized access to `key`. Every write follows a successful read, and
 * a backup if the value was invalid, so a write never destroys unread data.
 */
export const createStoredValue = <T>(
    { storage, onInvalidValue }: StorageContext,
    key: string,
    decoder: Decoder<T>,
): StoredValue<T> => {
    const queue = createSerialQueue();
    let cache: { value: T } | null = null;

    const backUpText = async (text: string): Promise<void> => {
        // The hash gives one backup per value, however many launches read it.
        const backupKey = `backup.${key}.${hashText(text).toString(16)}`;
        if ((await storage.getItem(backupKey)) === null) {
            await storage.setItem(backupKey, text);
            onInvalidValue();
        }
    };

    const readValue = async (): Promise<T> => {
        const text = await storage.getItem(key);
        if (text === null) {
            return decoder.emptyValue;
        }
        const { value, isComplete } = decodeText(text, decoder);
        if (!isComplete) {
            await backUpText(text);
        }
        return value;
    };

    const getValue = async (): Promise<T> => {
        cache ??= { value: await readValue() };
        return cache.value;
    };

    return {
        load: () => queue.enqueue(getValue),
        update: (transform) =>
            queue.enqueue(async () => {
                const value = transform(await getValue());
                await (value === null
                    ? storage.removeItem(key)
                    : storage.setItem(key, JSON.stringify(value)));
                cache = { value };
                return value;
            }),
    };
};
