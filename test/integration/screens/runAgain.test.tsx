import { screen } from '@testing-library/react-native';

import type { Routine } from '@src/core/routine/schema';

import { KICKS } from '../../fixtures/routines';
import { buildStoredSession } from '../../fixtures/sessions';
import { launchApp, pressButton } from '../../helpers/app';
import { START_TIME } from '../../helpers/time';
import { expectCountdown } from '../../helpers/timer';

const openStoredSummary = async (routines: Routine[]) => {
    const sessions = [buildStoredSession(new Date(START_TIME - 3_600_000))];
    await launchApp({ routines, sessions });
    await pressButton('History');
    await pressButton(/^Kicks, /);
};

test('Run again on a session from History starts its routine', async () => {
    await openStoredSummary([KICKS]);

    await pressButton('Run again');

    expectCountdown('Kicks', '0:40');
});

test('Run again is not offered once the routine was deleted', async () => {
    await openStoredSummary([]);

    expect(screen.getByLabelText('Done')).toBeVisible();
    expect(screen.queryByLabelText('Run again')).toBeNull();
});
