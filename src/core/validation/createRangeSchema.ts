import { z } from 'zod/v3';

/** Accepts an integer from `min` to `max`. Its error names `fieldName`. */
export const createRangeSchema = (
    fieldName: string,
    min: number,
    max: number,
): z.ZodNumber => {
    const message = `${fieldName} must be ${min} to ${max}`;
    return z.number().int(message).min(min, message).max(max, message);
};
