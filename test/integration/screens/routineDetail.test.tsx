import { screen } from '@testing-library/react-native';

import {
    buildGroup,
    buildPhase,
    buildRoutine,
    KICKS,
} from '../../fixtures/routines';
import {
    launchApp,
    performAction,
    pressButton,
    waitForSeconds,
} from '../../helpers/app';
import { listSections, openRoutine } from '../../helpers/routineList';
import { expectCountdown } from '../../helpers/timer';

const SKIPPED_REST_NOTE = 'No rest after the last round';

test('the detail shows the totals, and each phase once with its group', async () => {
    await launchApp();

    await openRoutine('Basic class');

    expect(screen.getByLabelText('Total time: 13:00')).toBeVisible();
    expect(screen.getByLabelText('Steps: 9')).toBeVisible();
    expect(
        screen
            .getAllByText(/^(Warmup|Kicks|Poomsae|Rest|\d rounds.*)$/)
            .map(({ props }) => props.children),
    ).toEqual([
        'Warmup',
        '3 rounds · 4:00',
        'Kicks',
        'Rest',
        'Poomsae',
        'Rest',
    ]);
});

test('a preset shows its description', async () => {
    await launchApp();

    await openRoutine('Cadet match');

    expect(screen.getByText(/^A common format for cadets/)).toBeVisible();
});

test('a skipped last rest is named, and left out of the total', async () => {
    await launchApp();

    await openRoutine('Senior match');

    expect(screen.getByText(SKIPPED_REST_NOTE)).toBeVisible();
    expect(screen.getByText('3 rounds · 8:00')).toBeVisible();
});

test('a group that does not end in a rest names no skipped rest', async () => {
    const group = buildGroup(2, [buildPhase('kicks', 30)], {
        skipLastRest: true,
    });
    await launchApp({ routines: [buildRoutine('No rest', [group])] });

    await openRoutine('No rest');

    expect(screen.queryByText(SKIPPED_REST_NOTE)).toBeNull();
});

test('Start runs the routine', async () => {
    await launchApp({ routines: [KICKS] });
    await openRoutine('Kicks');

    await pressButton('Start');

    expectCountdown('Kicks', '0:40');
});

test('a star set on the detail shows in the list', async () => {
    await launchApp({ routines: [KICKS] });
    await openRoutine('Kicks');

    await pressButton('Favorite Kicks');
    await pressButton('Back');

    expect(listSections().Favorites).toEqual(['Kicks']);
});

describe('Ends at', () => {
    test('follows the clock to the second, and counts Get ready', async () => {
        await launchApp({ settings: { getReadySec: 10 } });
        await openRoutine('Basic class');

        await waitForSeconds(49);
        expect(screen.getByLabelText('Ends at: 6:43 PM')).toBeVisible();
        await waitForSeconds(1);
        expect(screen.getByLabelText('Ends at: 6:44 PM')).toBeVisible();
    });

    test('follows a change of time and clock format made while away', async () => {
        const phone = await launchApp();
        await openRoutine('Basic class');

        await performAction(() => phone.lock());
        jest.setSystemTime(Date.now() + 3_600_000);
        phone.calendar.uses24HourClock = true;
        await performAction(() => phone.unlock());

        expect(screen.getByLabelText('Ends at: 19:43')).toBeVisible();
    });

    test('leaves no timeout after the detail closes', async () => {
        const phone = await launchApp();
        await openRoutine('Basic class');

        await pressButton('Back');

        expect(phone.process.pendingTimeouts.size).toBe(0);
    });
});
