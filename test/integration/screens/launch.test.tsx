import { screen } from '@testing-library/react-native';

import { KICKS } from '../../fixtures/routines';
import {
    launchApp,
    pressButton,
    renderApp,
    waitForSeconds,
} from '../../helpers/app';
import { createPhone } from '../../helpers/runtime';
import { expectCountdown } from '../../helpers/timer';

let mockIsRingFailing = false;
jest.mock('react-native-progress', () => ({
    Circle: () => {
        if (mockIsRingFailing) {
            throw new Error('Circle was set to fail');
        }
        return null;
    },
}));

test('a failed read offers Retry, which opens the stored data', async () => {
    const phone = createPhone({ routines: [KICKS] });
    phone.storage.failingReads = /routines/;
    await renderApp(phone);
    expect(screen.getByText("Couldn't open your data")).toBeVisible();

    phone.storage.failingReads = null;
    await pressButton('Retry');

    expect(screen.getByLabelText('Start Kicks')).toBeVisible();
});

test('a damaged value is reported, and the rest of the app opens', async () => {
    const phone = createPhone();
    phone.storage.setJson('routines.v1', [KICKS, { id: 7 }]);
    await renderApp(phone);
    expect(screen.getByText('Some data was damaged')).toBeVisible();

    await pressButton('OK');

    expect(screen.getByLabelText('Start Kicks')).toBeVisible();
});

test('a render error offers Retry, which returns to the run in progress', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp();
    mockIsRingFailing = true;
    await pressButton('Start Basic class');
    expect(screen.getByText('Something went wrong')).toBeVisible();

    mockIsRingFailing = false;
    await waitForSeconds(3);
    await pressButton('Retry');

    expectCountdown('Warmup', '4:57');
});
