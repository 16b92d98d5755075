import { z } from 'zod/v3';

export const reminderSchema = z.object({
    id: z.string(),
    time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    /** 1 is Sunday, as in expo-notifications. */
    weekdays: z
        .array(z.number().int().min(1).max(7))
        .min(1, 'Choose at least one day'),
    enabled: z.boolean(),
    notificationIds: z.array(z.string()),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderDraft = Omit<Reminder, 'notificationIds'>;
