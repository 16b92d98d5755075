import type { ActiveRun } from '@src/core/run/schema';
import {
    getCountdownStartTime,
    getCurrentStep,
    getNextIndex,
    isGettingReady,
} from '@src/core/run/selectors';
import type { Settings } from '@src/core/settings/schema';

import {
    MAX_CUE_NOTIFICATION_COUNT,
    TONE_DURATION_MS,
    type Cue,
    type Tone,
    type Utterance,
} from './cue';
import { getWarningCount } from './getWarningCount';
import { listReactionCalls } from './reactionCalls';
import { CALL_SETS, getTechniqueCall } from './spokenCalls';
import { getSwitchSidesOffsetMs } from './switchSides';

/** A tone, an utterance, or a tone that an utterance follows. */
interface CueEvent {
    /** Unique within one revision of a run. */
    name: string;
    dueAt: number;
    stepIndex: number;
    tone?: Tone;
    utterance?: Utterance | null;
}

/** Returns the start of step `index`; past the last step, the finish. */
const createTransition = (
    { steps }: ActiveRun,
    settings: Settings,
    index: number,
    dueAt: number,
): CueEvent => {
    const calls = CALL_SETS[settings.spokenCalls];
    const step = steps[index];
    const event = { name: `start-${index}`, dueAt, stepIndex: index };
    if (!step) {
        return { ...event, tone: 'finish', utterance: calls.finish };
    }
    return {
        ...event,
        tone: step.type === 'rest' ? 'rest' : 'work',
        utterance: calls.getStepCall(step, steps[index - 1]),
    };
};

const listStepEvents = (
    run: ActiveRun,
    settings: Settings,
    startsAt: number,
): CueEvent[] => {
    const stepIndex = run.currentIndex;
    const calls = CALL_SETS[settings.spokenCalls];
    if (isGettingReady(run)) {
        const utterance = calls.getReady;
        return [{ name: 'ready', dueAt: startsAt, stepIndex, utterance }];
    }
    const events = [createTransition(run, settings, stepIndex, startsAt)];
    const switchOffsetMs = getSwitchSidesOffsetMs(getCurrentStep(run));
    if (switchOffsetMs !== null) {
        events.push({
            name: `switch-${stepIndex}`,
            dueAt: startsAt + switchOffsetMs,
            stepIndex,
            tone: 'switchSides',
            utterance: calls.switchSides,
        });
    }
    for (const call of listReactionCalls(run, settings.warningLeadSec)) {
        events.push({
            name: `reaction-${stepIndex}-${call.offsetMs}`,
            dueAt: startsAt + call.offsetMs,
            stepIndex,
            tone: 'reaction',
            utterance: getTechniqueCall(call.technique),
        });
    }
    return events;
};

const listWarnings = (
    run: ActiveRun,
    settings: Settings,
    endsAt: number,
): CueEvent[] =>
    Array.from(
        { length: getWarningCount(run, settings.warningLeadSec) },
        (_, index) => ({
            name: `warning-${getNextIndex(run)}-${index + 1}`,
            dueAt: endsAt - (index + 1) * 1000,
            stepIndex: run.currentIndex,
            tone: 'warning',
        }),
    );

const listComingTransitions = (
    run: ActiveRun,
    settings: Settings,
    endsAt: number,
): CueEvent[] => {
    const firstIndex = getNextIndex(run);
    const lastIndex = Math.min(
        run.steps.length,
        firstIndex + MAX_CUE_NOTIFICATION_COUNT,
    );
    const events: CueEvent[] = [];
    let dueAt = endsAt;
    for (let index = firstIndex; index <= lastIndex; index += 1) {
        events.push(createTransition(run, settings, index, dueAt));
        dueAt += (run.steps[index]?.durationSec ?? 0) * 1000;
    }
    return events;
};

const listEvents = (run: ActiveRun, settings: Settings): CueEvent[] => {
    if (run.state === 'finished') {
        return [
            createTransition(run, settings, run.steps.length, run.observedAt),
        ];
    }
    const startsAt = getCountdownStartTime(run);
    const endsAt = run.phaseEndsAt;
    if (startsAt === null || endsAt === null) {
        return [];
    }
    return [
        ...listStepEvents(run, settings, startsAt),
        ...listWarnings(run, settings, endsAt),
        ...listComingTransitions(run, settings, endsAt),
    ];
};

/**
 * Lists, by due time, every cue of the current step and the transitions that
 * follow it. The schedule is built again at each transition and control.
 */
export const buildCueSchedule = (run: ActiveRun, settings: Settings): Cue[] => {
    const cues: Cue[] = [];
    for (const event of listEvents(run, settings)) {
        const { dueAt, stepIndex, tone, utterance } = event;
        const id = `cue:${run.sessionId}:${run.revision}:${event.name}`;
        if (tone) {
            cues.push({ kind: 'tone', id, dueAt, tone, stepIndex });
        }
        if (utterance && settings.sound) {
            cues.push({
                kind: 'speech',
                id: `${id}:speech`,
                dueAt: dueAt + (tone ? TONE_DURATION_MS[tone] : 0),
                utterance,
            });
        }
    }
    return cues
        .filter(({ dueAt }) => dueAt >= run.cuesStartAt)
        .sort((first, second) => first.dueAt - second.dueAt);
};
