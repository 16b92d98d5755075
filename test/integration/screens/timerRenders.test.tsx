import { ThemedText } from '@src/components/ui/ThemedText';
import { Touchable } from '@src/components/ui/Touchable';

import { KICKS } from '../../fixtures/routines';
import { pressButton, waitForSeconds } from '../../helpers/app';
import { startOnTimer } from '../../helpers/timer';

jest.mock('@src/components/ui/ThemedText', () => ({
    ThemedText: jest.fn(
        jest.requireActual('@src/components/ui/ThemedText').ThemedText,
    ),
}));
jest.mock('@src/components/ui/Touchable', () => ({
    Touchable: jest.fn(
        jest.requireActual('@src/components/ui/Touchable').Touchable,
    ),
}));

const listRenderedTexts = () =>
    jest.mocked(ThemedText).mock.calls.map(([{ children }]) => children);

test('a tick re-renders only the texts that show time', async () => {
    await startOnTimer(KICKS);
    await waitForSeconds(5);
    jest.clearAllMocks();

    await waitForSeconds(1);

    expect(listRenderedTexts()).toEqual([
        '0:34',
        '0:06',
        'elapsed',
        '2:54',
        'remaining',
    ]);
    expect(Touchable).not.toHaveBeenCalled();
});

test('nothing re-renders while paused', async () => {
    await startOnTimer(KICKS);
    await pressButton('Pause');
    jest.clearAllMocks();

    await waitForSeconds(30);

    expect(listRenderedTexts()).toEqual([]);
});
