import type { Cue, ToneCue } from '@src/core/cues/cue';
import {
    describeNextStep,
    describePhase,
    describeRound,
    describeStep,
} from '@src/core/run/describeRun';
import type { ActiveRun } from '@src/core/run/schema';
import {
    getCurrentStep,
    getNextStep,
    getRemainingSec,
    isGettingReady,
} from '@src/core/run/selectors';
import type { Settings } from '@src/core/settings/schema';
import { joinDetails } from '@src/core/text/joinDetails';
import type {
    NotificationRequest,
    OngoingContent,
} from '@src/services/Notifier';

export interface CueRequest extends NotificationRequest {
    trigger: { fireAt: number };
}

const OPEN_APP_MESSAGE = 'Open Sijak to keep hearing your cues.';

const describeCue = (run: ActiveRun, cue: ToneCue): string => {
    const step = run.steps[cue.stepIndex];
    if (!step) {
        return 'Finished';
    }
    if (cue.tone === 'warning') {
        return `${describePhase(run)} is ending`;
    }
    return cue.tone === 'switchSides'
        ? 'Switch sides'
        : joinDetails([describeStep(step), step.label, describeRound(step)]);
};

/** Builds the requests for the soonest `maxCount` tones of `cues`. */
export const buildCueRequests = (
    run: ActiveRun,
    cues: Cue[],
    { sound, vibration }: Settings,
    maxCount: number,
): CueRequest[] => {
    if (!sound && !vibration) {
        return [];
    }
    // A reaction call means nothing without speech, which is live only.
    const tones = cues
        .filter((cue) => cue.kind === 'tone')
        .filter(
            ({ tone, dueAt }) => tone !== 'reaction' && dueAt > run.observedAt,
        )
        .slice(0, maxCount);
    return tones.map((cue) => ({
        id: cue.id,
        trigger: { fireAt: cue.dueAt },
        title: describeCue(run, cue),
        body:
            cue === tones.at(-1) && cue.tone !== 'finish'
                ? OPEN_APP_MESSAGE
                : run.routineName,
        sound: { tone: cue.tone, hasSound: sound, hasVibration: vibration },
    }));
};

export const buildOngoingContent = (run: ActiveRun): OngoingContent => {
    const timing = {
        remainingSec: getRemainingSec(run),
        endsAt: run.phaseEndsAt,
    };
    if (run.state === 'finished' || run.state === 'stopped') {
        const phase = run.state === 'finished' ? 'Finished' : 'Stopped';
        return { ...timing, state: 'ended', phase, next: run.routineName };
    }
    const step = getCurrentStep(run);
    const details = isGettingReady(run)
        ? []
        : [step.label, describeRound(step)];
    return {
        ...timing,
        state: run.state,
        phase: joinDetails([describePhase(run), ...details]),
        next: describeNextStep(getNextStep(run)),
    };
};
