import { KICKS } from '../fixtures/routines';
import { createPhone, launchRuntime } from '../helpers/runtime';
import { START_TIME } from '../helpers/time';

test('an edit changes only the draft fields and updatedAt', async () => {
    const routine = {
        ...KICKS,
        isFavorite: true,
        lastUsedAt: KICKS.createdAt,
    };
    const phone = createPhone({ routines: [routine] });
    const { routines } = await launchRuntime(phone);

    await routines
        .getState()
        .editRoutine(KICKS.id, { name: 'Fast kicks', items: KICKS.items });

    expect(phone.storage.getJson('routines.v1')).toEqual([
        {
            ...routine,
            name: 'Fast kicks',
            updatedAt: new Date(START_TIME).toISOString(),
        },
    ]);
});
