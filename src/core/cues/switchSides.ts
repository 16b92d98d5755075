import type { PlannedStep } from '@src/core/routine/expandRoutine';

/** Returns the planned halfway point, which an extension does not move. */
export const getSwitchSidesOffsetMs = (step: PlannedStep): number | null =>
    step.switchSides ? (step.durationSec * 1000) / 2 : null;
