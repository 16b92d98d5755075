import { fireEvent, screen, within } from '@testing-library/react-native';

import * as expandRoutineModule from '@src/core/routine/expandRoutine';
import { PRESETS } from '@src/core/routine/presets';

import { buildNumberedRoutines } from '../../fixtures/routineLists';
import { buildRoutine, KICKS } from '../../fixtures/routines';
import {
    launchApp,
    performAction,
    pressButton,
    restartApp,
    typeText,
    waitForSeconds,
} from '../../helpers/app';
import {
    layOutList,
    listSections,
    openRoutine,
    pressButtonTwice,
} from '../../helpers/routineList';
import { expectCountdown } from '../../helpers/timer';

const EMPTY_MESSAGE = 'No routines yet — start from a preset or create one.';

const runBriefly = async (name: string) => {
    await pressButton(`Start ${name}`);
    await waitForSeconds(1);
    await pressButton('Stop');
    await pressButton('Stop now');
    await pressButton('Done');
};

test('a fresh install shows the empty state and the presets only', async () => {
    await launchApp();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
    expect(listSections()).toEqual({
        Favorites: [],
        Recent: [],
        All: [],
        Presets: PRESETS.map(({ name }) => name),
    });
});

test('a row shows the total and the step count, in place of the empty state', async () => {
    await launchApp({ routines: [KICKS] });

    const row = screen.getByLabelText(/^Open Kicks,/);
    expect(within(row).getByText('3:00 · 6 steps')).toBeVisible();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('All lists the routines by name', async () => {
    await launchApp({ routines: buildNumberedRoutines(3).reverse() });

    expect(listSections().All).toEqual(['Class 1', 'Class 2', 'Class 3']);
});

test.each(['Kicks', 'Partner drill'])(
    '%s is in Favorites and Recent once starred and run, also after a restart',
    async (name) => {
        const phone = await launchApp({ routines: [KICKS] });

        await pressButton(`Favorite ${name}`);
        await runBriefly(name);
        await restartApp(phone);

        expect(listSections()).toMatchObject({
            Favorites: [name],
            Recent: [name],
        });
    },
);

test('a second press on the star removes the favorite', async () => {
    await launchApp({ routines: [{ ...KICKS, isFavorite: true }] });

    await pressButton('Favorite Kicks');

    expect(listSections().Favorites).toEqual([]);
    expect(screen.getByLabelText('Favorite Kicks')).not.toBeSelected();
});

test('Recent lists a routine once, at the position of its latest run', async () => {
    await launchApp({ routines: [KICKS] });

    for (const name of ['Kicks', 'Basic class', 'Kicks']) {
        await runBriefly(name);
    }

    expect(listSections().Recent).toEqual(['Kicks', 'Basic class']);
});

test.each(['Kicks', 'Basic class'])(
    'a rejected write leaves %s unstarred and says so',
    async (name) => {
        const phone = await launchApp({ routines: [KICKS] });
        phone.storage.failingWrites = /./;

        await pressButton(`Favorite ${name}`);

        expect(screen.getByText("Couldn't save — try again")).toBeVisible();
        expect(screen.getByLabelText(`Favorite ${name}`)).not.toBeSelected();
    },
);

test('a rejected write of lastUsedAt does not stop the run', async () => {
    const phone = await launchApp({ routines: [KICKS] });
    phone.storage.failingWrites = /^routines/;

    await pressButton('Start Kicks');

    expectCountdown('Kicks', '0:40');
});

test('a double tap on Start starts one run on one Timer', async () => {
    const phone = await launchApp({ routines: [KICKS] });

    await pressButtonTwice('Start Kicks');
    await pressButton('Close timer');

    expect(phone.listTones()).toHaveLength(1);
    expect(listSections().Recent).toEqual(['Kicks']);
});

test('a second tap that hits another row while the Timer opens is ignored', async () => {
    await launchApp({ routines: [KICKS] });
    const otherButton = screen.getByLabelText('Start Basic class');
    await pressButton('Start Kicks');

    await performAction(() => fireEvent.press(otherButton));

    expect(screen.queryByText('Switch routines?')).toBeNull();
});

test.each(['겨루기 🥋', '<b>Kicks</b>', '100%s'])(
    'the name %s is shown as typed in the list and on the detail',
    async (name) => {
        await launchApp({ routines: [buildRoutine(name, KICKS.items)] });
        expect(screen.getByText(name)).toBeVisible();

        await openRoutine(name);

        expect(screen.getByRole('heading', { name })).toBeVisible();
    },
);

describe('search', () => {
    test.each([
        [8, false],
        [9, true],
    ])('with %i routines, is offered: %s', async (count, isOffered) => {
        await launchApp({ routines: buildNumberedRoutines(count) });

        expect(screen.queryByLabelText('Search routines') !== null).toBe(
            isOffered,
        );
    });

    test('lists each matching routine and preset once', async () => {
        const favorite = buildRoutine('Spárring 겨루기', KICKS.items, {
            isFavorite: true,
        });
        await launchApp({ routines: [...buildNumberedRoutines(8), favorite] });

        await typeText('Search routines', 'SPARRING');

        expect(listSections()).toEqual({
            'Your routines': ['Spárring 겨루기'],
            Presets: ['Sparring rounds'],
        });
    });

    test('names a query that has no match', async () => {
        await launchApp({ routines: buildNumberedRoutines(9) });

        await typeText('Search routines', '품새');

        expect(screen.getByText(/No routines match “품새”/)).toBeVisible();
    });

    test('Clear restores the whole list', async () => {
        await launchApp({ routines: buildNumberedRoutines(9) });
        await typeText('Search routines', 'Class 3');

        await pressButton('Clear search');

        expect(listSections().All).toHaveLength(9);
    });
});

describe('with 500 routines', () => {
    afterEach(() => jest.restoreAllMocks());

    test('the number of mounted rows is bounded', async () => {
        await launchApp({ routines: buildNumberedRoutines(500) });

        await layOutList();

        expect(listSections().All.length).toBeGreaterThan(20);
        expect(listSections().All.length).toBeLessThan(60);
    });

    test('starring a routine renders only its own rows', async () => {
        await launchApp({ routines: buildNumberedRoutines(500) });
        // Each render of a row expands its routine for the timeline.
        const expandSpy = jest.spyOn(expandRoutineModule, 'expandRoutine');

        await pressButton('Favorite Class 3');

        expect(expandSpy.mock.calls.map(([routine]) => routine)).toMatchObject([
            { name: 'Class 3' },
            { name: 'Class 3' },
        ]);
    });
});
