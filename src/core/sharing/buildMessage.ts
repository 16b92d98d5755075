import {
    describeGroup,
    describeSize,
    describeSkippedRest,
} from '@src/core/routine/describeItems';
import { describePhaseOptions } from '@src/core/routine/describePhaseOptions';
import type { Item, Phase, RoutineDraft } from '@src/core/routine/schema';
import { describeStep } from '@src/core/run/describeRun';
import { joinDetails } from '@src/core/text/joinDetails';

import { buildLink } from './link';
import { packRoutine } from './payload';

// The link has the whole routine, so a long outline only costs message length.
const MAX_OUTLINE_LINE_COUNT = 40;

const describePhase = (phase: Phase): string =>
    joinDetails([describeStep(phase), describePhaseOptions(phase)]);

const listItemLines = (item: Item): string[] =>
    item.kind === 'phase'
        ? [`• ${describePhase(item)}`]
        : [
              `• ${joinDetails([describeGroup(item), describeSkippedRest(item)])}`,
              ...item.children.map((phase) => `    – ${describePhase(phase)}`),
          ];

/** Returns a readable outline of `routine`, followed by its link. */
export const buildMessage = (routine: RoutineDraft): string => {
    const lines = routine.items.flatMap(listItemLines);
    return [
        `${routine.name} (${describeSize(routine.items)})`,
        ...lines.slice(0, MAX_OUTLINE_LINE_COUNT),
        ...(lines.length > MAX_OUTLINE_LINE_COUNT ? ['… and more'] : []),
        '',
        'To add it to Sijak, open the link, or paste this whole message into Import:',
        buildLink(packRoutine(routine)),
    ].join('\n');
};
