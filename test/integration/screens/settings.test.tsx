import { fireEvent, screen, within } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { TONE_NAMES, TONES } from '@src/core/cues/cue';
import type { Settings } from '@src/core/settings/schema';
import { DARK_COLORS } from '@src/theme/colors';

import { version } from '../../../package.json';
import {
    launchApp,
    performAction,
    pressButton,
    restartApp,
} from '../../helpers/app';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const openSettings = async (settings?: Partial<Settings>) => {
    const phone = await launchApp({ settings });
    await pressButton('Settings');
    return phone;
};

const chooseOption = (groupLabel: string, optionLabel: string) =>
    performAction(() =>
        fireEvent.press(
            within(screen.getByLabelText(groupLabel)).getByLabelText(
                optionLabel,
            ),
        ),
    );

const expectDarkTitle = (name: string) =>
    expect(screen.getByRole('heading', { name })).toHaveStyle({
        color: DARK_COLORS.text,
    });

describe('the theme', () => {
    test('Dark applies to every tab at once', async () => {
        await openSettings();

        await pressButton('Dark');

        for (const name of ['Settings', 'History', 'Routines']) {
            await pressButton(name);
            expectDarkTitle(name);
        }
    });

    test('Dark stays after a restart', async () => {
        const phone = await openSettings();
        await pressButton('Dark');

        await restartApp(phone);

        expectDarkTitle('Routines');
    });

    test('Dark reaches the status bar, the root background and the keyboard', async () => {
        const phone = await openSettings();

        await pressButton('Dark');
        await pressButton('Add reminder');

        expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('light');
        expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(
            DARK_COLORS.background,
        );
        expect(screen.getByLabelText('Hour')).toHaveProp(
            'keyboardAppearance',
            'dark',
        );
        expect(phone.colorScheme).toBe('dark');
    });
});

describe.each([
    { label: 'Dark', change: { theme: 'dark' } },
    { label: 'Keep screen on', change: { keepScreenOn: false } },
    { label: 'Sounds', change: { sound: false } },
    { label: 'Vibration', change: { vibration: false } },
    { label: '10 s', change: { getReadySec: 10 } },
    { label: 'Dojang', change: { spokenCalls: 'dojang' } },
])('the $label control', ({ label, change }) => {
    const isChecked = () =>
        screen.getByLabelText(label).props.accessibilityState.checked;

    test('stores and shows its setting', async () => {
        const phone = await openSettings();
        const wasChecked = isChecked();

        await pressButton(label);

        expect(phone.storage.getJson('settings.v1')).toMatchObject(change);
        expect(isChecked()).toBe(!wasChecked);
    });

    test('stays unchanged after a rejected write, and says so', async () => {
        const phone = await openSettings();
        const wasChecked = isChecked();
        phone.storage.failingWrites = /^settings/;

        await pressButton(label);

        expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
        expect(isChecked()).toBe(wasChecked);
    });
});

describe('the warning lead', () => {
    test.each([
        { direction: 'Increase', expectedSec: 10 },
        { direction: 'Decrease', expectedSec: 0 },
    ])(
        'rapid taps on $direction all count and stop at $expectedSec',
        async ({ direction, expectedSec }) => {
            const phone = await openSettings();
            const label = `${direction} warning before end`;

            await performAction(() => {
                for (let tapCount = 0; tapCount < 12; tapCount += 1) {
                    fireEvent.press(screen.getByLabelText(label));
                }
            });

            expect(phone.storage.getJson('settings.v1').warningLeadSec).toBe(
                expectedSec,
            );
            expect(screen.getByLabelText(label)).toBeDisabled();
        },
    );

    test('stays unchanged after a rejected write', async () => {
        const phone = await openSettings();
        phone.storage.failingWrites = /^settings/;

        await pressButton('Increase warning before end');

        expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
        expect(screen.getByText('3 s')).toBeVisible();
    });
});

describe('spoken calls', () => {
    test('each voice speaks a sample when chosen, and Off speaks none', async () => {
        const phone = await openSettings();

        await chooseOption('Spoken calls', 'English');
        await chooseOption('Spoken calls', 'Dojang');
        await chooseOption('Spoken calls', 'Off');

        expect(phone.utterances.map(({ text }) => text)).toEqual([
            'Get ready',
            'junbi',
        ]);
    });

    test('are muted with Sounds off, and the hint says so', async () => {
        const phone = await openSettings({ sound: false });

        await chooseOption('Spoken calls', 'English');

        expect(phone.utterances).toEqual([]);
        expect(screen.getByText('Muted while Sounds is off')).toBeVisible();
    });
});

test('every cue can be heard, even with Sounds off', async () => {
    const phone = await openSettings({ sound: false });

    for (const tone of TONES) {
        await pressButton(`Play ${TONE_NAMES[tone]} cue`);
    }

    expect(phone.listTones()).toEqual(TONES);
});

test('the version is that of the package', async () => {
    await openSettings();

    expect(screen.getByText(`Sijak ${version}`)).toBeVisible();
});
