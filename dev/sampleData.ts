import type { Session } from '@src/core/history/schema';
import type { Reminder } from '@src/core/reminder/schema';
import { createGroup, createPhase } from '@src/core/routine/createItems';
import { createRoutine } from '@src/core/routine/createRoutine';
import { PRESETS } from '@src/core/routine/presets';
import type { Routine } from '@src/core/routine/schema';
import { advanceRun } from '@src/core/run/advanceRun';
import { buildSession } from '@src/core/run/buildSession';
import { startRun } from '@src/core/run/startRun';
import { getSessionMonth } from '@src/storage/createSessionRepository';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_DAYS_AGO = [
    0.1, 1, 2, 2.1, 4, 6, 8, 11, 13, 15, 19, 22, 26, 30, 34,
];

const createId = (): string => crypto.randomUUID();

const createRoutines = (now: number): Routine[] =>
    [
        {
            name: 'Kicks',
            items: [
                createGroup(3, [
                    createPhase('kicks', 40, { label: 'Dollyo chagi' }),
                    createPhase('rest', 20),
                ]),
            ],
        },
        {
            name: 'Tuesday juniors',
            items: [
                createPhase('warmup', 300, { label: 'Joints and light jog' }),
                createGroup(3, [
                    createPhase('kicks', 60, { label: 'Dollyo chagi' }),
                    createPhase('rest', 20),
                ]),
                createPhase('poomsae', 180, { label: 'Taegeuk Sam Jang' }),
                createPhase('rest', 60),
            ],
        },
    ].map((draft, index) => ({
        ...createRoutine(draft, createId, now),
        isFavorite: index === 0,
        lastUsedAt: index === 1 ? new Date(now - DAY_MS).toISOString() : null,
    }));

const createSession = (routine: Routine, startedAt: number): Session => {
    const run = startRun(
        routine,
        { sessionId: createId(), getReadySec: 0 },
        startedAt,
    );
    return buildSession(advanceRun(run, startedAt + DAY_MS));
};

/** Fills `storage` with routines, a reminder and five weeks of history. */
export const storeSampleData = (storage: Storage): void => {
    if (storage.length > 0) {
        return;
    }
    const now = Date.now();
    const routines = createRoutines(now);
    const reminder: Reminder = {
        id: createId(),
        time: '18:00',
        weekdays: [2, 4, 6],
        enabled: true,
        notificationIds: [],
    };
    const usedRoutines = [...routines, ...PRESETS.slice(0, 3)];
    const sessions = SESSION_DAYS_AGO.flatMap((daysAgo, index) => {
        const routine = usedRoutines[index % usedRoutines.length];
        return routine ? [createSession(routine, now - daysAgo * DAY_MS)] : [];
    });

    storage.setItem('routines.v1', JSON.stringify(routines));
    storage.setItem('reminders.v1', JSON.stringify([reminder]));
    for (const month of new Set(sessions.map(getSessionMonth))) {
        const monthSessions = sessions.filter(
            (session) => getSessionMonth(session) === month,
        );
        storage.setItem(`sessions.v1.${month}`, JSON.stringify(monthSessions));
    }
};
