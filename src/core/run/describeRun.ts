import type { PlannedStep } from '@src/core/routine/expandRoutine';
import { PHASE_NAMES } from '@src/core/routine/phaseTypes';
import { formatDuration } from '@src/core/text/formatDuration';

import type { ActiveRun } from './schema';
import { getCurrentStep, isGettingReady } from './selectors';

// The texts that the Timer, the run bar and the notifications have in common.

export const describePhase = (run: ActiveRun): string =>
    isGettingReady(run) ? 'Get ready' : PHASE_NAMES[getCurrentStep(run).type];

export const describeRound = (step: PlannedStep): string =>
    step.roundTotal > 0 ? `Round ${step.round}/${step.roundTotal}` : '';

export const describeSet = (step: PlannedStep): string =>
    step.setTotal > 0 ? `Set ${step.set}/${step.setTotal}` : '';

export const describeStep = (
    step: Pick<PlannedStep, 'type' | 'durationSec'>,
): string => `${PHASE_NAMES[step.type]} ${formatDuration(step.durationSec)}`;

export const describeNextStep = (nextStep: PlannedStep | undefined): string =>
    `Next: ${nextStep ? describeStep(nextStep) : 'Finish'}`;

/** Describes the round or, for a step outside any group, the step number. */
export const describePosition = (run: ActiveRun): string =>
    describeRound(getCurrentStep(run)) ||
    `Step ${run.currentIndex + 1}/${run.steps.length}`;
