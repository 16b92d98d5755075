import { expandRoutine } from '@src/core/routine/expandRoutine';
import { getRemainingSec } from '@src/core/run/selectors';
import { parseMessage } from '@src/core/sharing/parseMessage';

// What version 1.0.0 stores and shares. Every later version must open it, so
// the fixture never changes.
import { link, storage } from '../../fixtures/formatVersion1.json';
import { createPhone, launchRuntime } from '../../helpers/runtime';

const launchOnStoredValues = () => {
    const phone = createPhone();
    for (const [key, value] of Object.entries(storage)) {
        phone.storage.setJson(key, value);
    }
    return launchRuntime(phone);
};

test('the routines, settings and reminders load whole', async () => {
    const { routines, settings, reminders } = await launchOnStoredValues();

    expect(routines.getState().routines).toMatchObject(storage['routines.v1']);
    expect(
        routines.getState().presets.filter(({ isFavorite }) => isFavorite),
    ).toMatchObject([{ name: 'Partner drill' }]);
    expect(settings.getState().settings).toMatchObject(storage['settings.v1']);
    expect(reminders.getState().reminders).toMatchObject(
        storage['reminders.v1'],
    );
});

test('the sessions load whole', async () => {
    const { sessions } = await launchOnStoredValues();

    await sessions.getState().load();

    expect(sessions.getState().sessions).toMatchObject(
        storage['sessions.v1.2027-01'],
    );
});

test('the paused run is restored at its step and time', async () => {
    const run = (await launchOnStoredValues()).run.getState().run!;

    expect(run).toMatchObject({
        state: 'paused',
        currentIndex: 1,
        extensionCount: 1,
    });
    expect(getRemainingSec(run)).toBe(20);
});

test('the link imports with its name, options and steps', () => {
    const draft = parseMessage(link).draft!;

    expect(draft.name).toBe('겨루기 🥋');
    expect(expandRoutine(draft)).toMatchObject([
        {
            label: 'Front leg',
            switchSides: true,
            reaction: { techniques: ['Ap chagi'], pace: 'fast' },
        },
        { type: 'rest', durationSec: 20 },
        { type: 'kicks', durationSec: 40 },
    ]);
});
