import { z } from 'zod/v3';

import { sessionSchema } from '@src/core/history/schema';
import { reminderSchema, type Reminder } from '@src/core/reminder/schema';
import {
    routineSchema,
    routineUsageSchema,
    type Routine,
    type RoutineUsage,
} from '@src/core/routine/schema';
import { activeRunSchema } from '@src/core/run/schema';
import type { Settings } from '@src/core/settings/schema';

import {
    createSessionRepository,
    type SessionRepository,
} from './createSessionRepository';
import {
    createStoredValue,
    type StorageContext,
    type StoredValue,
} from './createStoredValue';
import {
    createListDecoder,
    createNullableDecoder,
    settingsDecoder,
} from './decoders';

// Sessions that failed to save are part of the snapshot, so that the snapshot
// of the next run cannot overwrite the only copy of one.
const runSnapshotSchema = activeRunSchema.and(
    z.object({ unsavedSessions: z.array(sessionSchema).default([]) }),
);

export type RunSnapshot = z.infer<typeof runSnapshotSchema>;

export interface Repositories {
    routines: StoredValue<Routine[]>;
    presetUsage: StoredValue<RoutineUsage[]>;
    settings: StoredValue<Settings>;
    reminders: StoredValue<Reminder[]>;
    runSnapshot: StoredValue<RunSnapshot | null>;
    sessions: SessionRepository;
}

export const createRepositories = (context: StorageContext): Repositories => ({
    routines: createStoredValue(
        context,
        'routines.v1',
        createListDecoder(routineSchema),
    ),
    presetUsage: createStoredValue(
        context,
        'presetUsage.v1',
        createListDecoder(routineUsageSchema),
    ),
    settings: createStoredValue(context, 'settings.v1', settingsDecoder),
    reminders: createStoredValue(
        context,
        'reminders.v1',
        createListDecoder(reminderSchema),
    ),
    runSnapshot: createStoredValue(
        context,
        'activeRun.v1',
        createNullableDecoder(runSnapshotSchema),
    ),
    sessions: createSessionRepository(context),
});
