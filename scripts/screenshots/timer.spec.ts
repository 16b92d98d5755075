import type { Routine } from '@src/core/routine/schema';
import type { Settings } from '@src/core/settings/schema';

import { getButton, skipSeconds } from '../../test/e2e/previewPage';
import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
    LARGEST_ROUTINE,
    LONGEST_TEXTS_ROUTINE,
} from '../../test/fixtures/routines';
import { SHARED_ROUTINE } from '../../test/fixtures/sharing';
import { captureState } from './captureState';

const PARTNER_DRILL = buildRoutine('Counter drill', [
    buildGroup(6, [
        buildPhase('attack', 30, { label: 'Cut kick entry' }),
        buildPhase('defense', 30, { label: 'Block and counter' }),
        buildPhase('rest', 15),
    ]),
]);
const SWITCH_SIDES = buildRoutine('Both legs', [
    buildPhase('kicks', 60, { switchSides: true }),
]);
const REACTION = buildRoutine('Reflexes', [
    buildPhase('kicks', 120, {
        reaction: { techniques: ['Naeryeo chagi'], pace: 'slow' },
    }),
]);

interface RunState {
    routine: Routine;
    seconds: number;
    buttons?: string[];
    settings?: Partial<Settings>;
    awaitedText?: string;
}

const captureRun = (
    name: string,
    { routine, seconds, buttons = [], settings = {}, awaitedText }: RunState,
): void =>
    captureState(
        name,
        {
            storedValues: { 'routines.v1': [routine], 'settings.v1': settings },
            isLandscape: name.includes('landscape'),
        },
        async (page) => {
            await getButton(page, `Start ${routine.name}`).click();
            await page.getByTestId('timer-remaining').waitFor();
            await skipSeconds(page, seconds);
            for (const button of buttons) {
                await getButton(page, button).click();
            }
            if (awaitedText) {
                await page.getByText(awaitedText).waitFor();
            }
        },
    );

const CLASS = 'Class display';

captureRun('timer-running', { routine: PARTNER_DRILL, seconds: 82 });
captureRun('timer-paused', { routine: KICKS, seconds: 52, buttons: ['Pause'] });
captureRun('timer-warning', { routine: KICKS, seconds: 37 });
captureRun('timer-outside-group', { routine: SHARED_ROUTINE, seconds: 95 });
captureRun('timer-last-step', { routine: KICKS, seconds: 165 });
captureRun('timer-longest-texts', {
    routine: LONGEST_TEXTS_ROUTINE,
    seconds: 700,
});
captureRun('timer-largest', { routine: LARGEST_ROUTINE, seconds: 7300 });
captureRun('timer-get-ready', {
    routine: KICKS,
    seconds: 2,
    settings: { getReadySec: 10 },
});
captureRun('timer-switch-sides', { routine: SWITCH_SIDES, seconds: 30 });
captureRun('timer-reaction', {
    routine: REACTION,
    seconds: 5,
    awaitedText: 'Naeryeo chagi',
});
captureRun('timer-locked', {
    routine: KICKS,
    seconds: 9,
    buttons: ['Lock controls', 'Unlock controls'],
});
captureRun('timer-stop-prompt', {
    routine: KICKS,
    seconds: 22,
    buttons: ['Stop'],
});
captureRun('timer-landscape', { routine: PARTNER_DRILL, seconds: 82 });
captureRun('timer-run-bar', {
    routine: PARTNER_DRILL,
    seconds: 82,
    buttons: ['Close timer'],
});
captureRun('timer-switch-prompt', {
    routine: KICKS,
    seconds: 22,
    buttons: ['Close timer', 'Start Basic class'],
});

captureRun('class-landscape', {
    routine: PARTNER_DRILL,
    seconds: 118,
    buttons: [CLASS],
});
captureRun('class-landscape-paused', {
    routine: KICKS,
    seconds: 52,
    buttons: [CLASS, 'Pause', 'Lock controls'],
});
captureRun('class-landscape-longest-texts', {
    routine: LONGEST_TEXTS_ROUTINE,
    seconds: 700,
    buttons: [CLASS],
});
captureRun('class-landscape-reaction', {
    routine: REACTION,
    seconds: 4,
    buttons: [CLASS],
    awaitedText: 'Naeryeo chagi',
});
captureRun('class-portrait', {
    routine: PARTNER_DRILL,
    seconds: 118,
    buttons: [CLASS],
});

captureRun('summary-finished', { routine: PARTNER_DRILL, seconds: 500 });
captureRun('summary-longest-texts', {
    routine: LONGEST_TEXTS_ROUTINE,
    seconds: 15_000,
});
captureRun('summary-too-short', {
    routine: KICKS,
    seconds: 4,
    buttons: ['Stop', 'Stop now'],
});

captureState(
    'summary-save-failed',
    { storedValues: { 'routines.v1': [KICKS] } },
    async (page) => {
        await getButton(page, 'Start Kicks').click();
        await page.evaluate(() => {
            Storage.prototype.setItem = () => {
                throw new Error('setItem rejected');
            };
        });
        await skipSeconds(page, 200);
    },
);
