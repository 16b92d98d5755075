import { joinDetails } from '@src/core/text/joinDetails';

import type { Phase } from './schema';

/** Describes the label and the options of `phase`; empty if it has none. */
export const describePhaseOptions = (phase: Phase): string =>
    joinDetails([
        phase.label ?? '',
        phase.switchSides ? 'Switch sides' : '',
        phase.reaction ? `Reaction calls, ${phase.reaction.pace}` : '',
    ]);
