import { DEFAULT_SETTINGS } from '@src/core/settings/schema';

import type { FakePhone } from '../../fakes/FakePhone';
import { buildPhase, KICKS } from '../../fixtures/routines';
import { createPhone, launchRuntime } from '../../helpers/runtime';

const DRAFT = { name: 'New', items: [buildPhase('kicks', 30)] };
const LAUNCH_KEYS = [
    'routines.v1',
    'presetUsage.v1',
    'settings.v1',
    'reminders.v1',
    'activeRun.v1',
];

const listBackups = (phone: FakePhone) =>
    [...phone.storage.values]
        .filter(([key]) => key.startsWith('backup.'))
        .map(([, text]) => text);

describe.each(LAUNCH_KEYS)('an invalid value under %s', (key) => {
    test.each(['[{"id":"a","na', '', '42'])(
        '%j is backed up, and the user is told',
        async (text) => {
            const phone = createPhone();
            phone.storage.values.set(key, text);

            const stores = await launchRuntime(phone);

            expect(listBackups(phone)).toEqual([text]);
            expect(stores.feedback.getState().prompt?.title).toBe(
                'Some data was damaged',
            );
        },
    );
});

test('valid records beside an invalid one still load', async () => {
    const phone = createPhone();
    phone.storage.setJson('routines.v1', [
        { ...KICKS, items: 'invalid' },
        KICKS,
    ]);

    const stores = await launchRuntime(phone);

    expect(stores.routines.getState().routines).toEqual([KICKS]);
});

test('an invalid setting takes its default and leaves the others', async () => {
    const phone = createPhone();
    phone.storage.setJson('settings.v1', { theme: 'dark', warningLeadSec: 99 });

    const stores = await launchRuntime(phone);

    expect(stores.settings.getState().settings).toEqual({
        ...DEFAULT_SETTINGS,
        theme: 'dark',
    });
});

test('a fresh install has the default settings', async () => {
    const stores = await launchRuntime(createPhone());

    expect(stores.settings.getState().settings).toEqual({
        theme: 'system',
        keepScreenOn: true,
        sound: true,
        vibration: true,
        warningLeadSec: 3,
        getReadySec: 0,
        spokenCalls: 'off',
    });
});

test('the same invalid value is backed up and reported once', async () => {
    const phone = createPhone();
    phone.storage.values.set('routines.v1', '[{');
    await launchRuntime(phone);

    const stores = await launchRuntime(phone);

    expect(listBackups(phone)).toHaveLength(1);
    expect(stores.feedback.getState().prompt).toBeNull();
});

test('a value whose backup fails is never overwritten', async () => {
    const phone = createPhone();
    phone.storage.values.set('routines.v1', '[{');
    phone.storage.failingWrites = /^backup/;
    const stores = await launchRuntime(phone);

    await stores.routines.getState().addRoutine(DRAFT);

    expect(phone.storage.values.get('routines.v1')).toBe('[{');
});

test('a value that cannot be read is never overwritten', async () => {
    const phone = createPhone({ routines: [KICKS] });
    phone.storage.failingReads = /routines/;
    const stores = await launchRuntime(phone);

    await stores.routines.getState().addRoutine(DRAFT);

    expect(phone.storage.getJson('routines.v1')).toEqual([KICKS]);
});

test('rapid writes to one key lose no update', async () => {
    const phone = createPhone({ routines: [KICKS] });
    const { addRoutine, toggleFavorite } = (
        await launchRuntime(phone)
    ).routines.getState();

    await Promise.all([
        addRoutine(DRAFT),
        toggleFavorite(KICKS),
        addRoutine(DRAFT),
    ]);

    expect(phone.storage.getJson('routines.v1')).toMatchObject([
        { isFavorite: true },
        { name: 'New' },
        { name: 'New' },
    ]);
});

test('a routine stored without the optional fields is written back unchanged', async () => {
    const storedRoutine = {
        id: 'r1',
        name: 'Plain',
        isPreset: false,
        isFavorite: false,
        items: [
            {
                kind: 'group',
                id: 'g1',
                repeat: 2,
                children: [
                    { kind: 'phase', id: 'p1', type: 'rest', durationSec: 30 },
                ],
            },
        ],
        createdAt: '2027-01-01T00:00:00.000Z',
        updatedAt: '2027-01-01T00:00:00.000Z',
        lastUsedAt: null,
    };
    const phone = createPhone();
    phone.storage.setJson('routines.v1', [storedRoutine]);
    const stores = await launchRuntime(phone);

    await stores.routines.getState().addRoutine(DRAFT);

    expect(phone.storage.getJson('routines.v1')[0]).toStrictEqual(
        storedRoutine,
    );
});
