import { z } from 'zod/v3';

export const MAX_WARNING_LEAD_SEC = 10;

export const settingsSchema = z.object({
    theme: z.enum(['light', 'dark', 'system']).default('system'),
    keepScreenOn: z.boolean().default(true),
    sound: z.boolean().default(true),
    vibration: z.boolean().default(true),
    warningLeadSec: z
        .number()
        .int()
        .min(0)
        .max(MAX_WARNING_LEAD_SEC)
        .default(3),
    getReadySec: z
        .union([z.literal(0), z.literal(5), z.literal(10)])
        .default(0),
    spokenCalls: z.enum(['off', 'english', 'dojang']).default('off'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
