import { z } from 'zod/v3';

import {
    DEFAULT_SETTINGS,
    settingsSchema,
    type Settings,
} from '@src/core/settings/schema';

export interface Decoded<T> {
    /** The valid part of the stored value. */
    value: T;
    isComplete: boolean;
}

export interface Decoder<T> {
    /** The value of a key that is absent or does not hold JSON. */
    emptyValue: T;
    decode: (json: unknown) => Decoded<T>;
}

type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

/** Decodes an array and keeps each record that matches `recordSchema`. */
export const createListDecoder = <T>(
    recordSchema: Schema<T>,
): Decoder<T[]> => ({
    emptyValue: [],
    decode: (json) => {
        if (!Array.isArray(json)) {
            return { value: [], isComplete: false };
        }
        const value = json.flatMap((record) => {
            const result = recordSchema.safeParse(record);
            return result.success ? [result.data] : [];
        });
        return { value, isComplete: value.length === json.length };
    },
});

export const createNullableDecoder = <T>(
    schema: Schema<T>,
): Decoder<T | null> => ({
    emptyValue: null,
    decode: (json) => {
        const result = schema.nullable().safeParse(json);
        return { value: result.data ?? null, isComplete: result.success };
    },
});

/** Keeps each valid setting and takes the default for an invalid one. */
export const settingsDecoder: Decoder<Settings> = {
    emptyValue: DEFAULT_SETTINGS,
    decode: (json) => {
        const { data: record } = z.record(z.unknown()).safeParse(json);
        const validEntries = Object.entries(record ?? {}).filter(
            ([name, value]) =>
                settingsSchema.safeParse({ [name]: value }).success,
        );
        return {
            value: settingsSchema.parse(Object.fromEntries(validEntries)),
            isComplete: settingsSchema.safeParse(json).success,
        };
    },
};
