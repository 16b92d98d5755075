import { addChangeListener } from '@src/state/addChangeListener';

import { KICKS } from '../fixtures/routines';
import { START_TIME } from '../helpers/time';
import { advanceSeconds, startTraining } from '../helpers/training';

/** Starts a run, and records the time from its start to each update. */
const startRecordingUpdates = async () => {
    const { phone, stores } = await startTraining(KICKS);
    const updateOffsetsMs = new Set<number>();
    addChangeListener(stores.run, 'run', () =>
        updateOffsetsMs.add(Date.now() - START_TIME),
    );
    return { phone, updateOffsetsMs };
};

test('the display refreshes every 200 ms in the foreground', async () => {
    const { updateOffsetsMs } = await startRecordingUpdates();

    await advanceSeconds(0.45);

    expect([...updateOffsetsMs]).toEqual([200, 400]);
});

test('the display does not refresh in the background', async () => {
    const { phone, updateOffsetsMs } = await startRecordingUpdates();
    phone.lock();
    updateOffsetsMs.clear();

    await advanceSeconds(0.45);

    expect([...updateOffsetsMs]).toEqual([]);
});

test('a suspended run catches up at once on return to the foreground', async () => {
    const { phone, stores } = await startTraining(KICKS);
    phone.lock();
    phone.audio.beginCall();
    await advanceSeconds(20);

    phone.unlock();

    expect(stores.run.getState().run?.observedAt).toBe(Date.now());
});
