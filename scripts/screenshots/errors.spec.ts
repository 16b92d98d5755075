import { getButton } from '../../test/e2e/previewPage';
import { KICKS } from '../../test/fixtures/routines';
import { captureState } from './captureState';

captureState('launch-failed', {}, async (page) => {
    await page.addInitScript(() => {
        Storage.prototype.getItem = () => {
            throw new Error('getItem rejected');
        };
    });
    await page.reload();
    await getButton(page, 'Retry').waitFor();
});

captureState(
    'launch-damaged-data',
    { storedValues: { 'routines.v1': [KICKS, 7] } },
    (page) => getButton(page, 'OK').waitFor(),
);

captureState('render-failed', {}, async (page) => {
    await getButton(page, 'Start Basic class').waitFor();
    // The detail screen calls `padStart` while it renders a duration.
    await page.evaluate(() => {
        String.prototype.padStart = () => {
            throw new Error('padStart was set to fail');
        };
    });
    await getButton(page, /^Open Basic class/).click();
    await getButton(page, 'Retry').waitFor();
});
