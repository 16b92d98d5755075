import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { TONES } from '@src/core/cues/cue';
import { getSoundFile } from '@src/services/device/platformNotifications';

interface IntrospectedConfig extends ExpoConfig {
    _internal: {
        modResults: {
            ios: { infoPlist: InfoPlist; entitlements: object };
            android: {
                manifest: AndroidConfig.Manifest.AndroidManifest;
                gradleProperties: object[];
            };
        };
    };
}

const ROOT_DIRECTORY = join(__dirname, '../..');

const readCommandJson = (command: string) =>
    JSON.parse(
        execFileSync('npx', ['--no', '--', ...command.split(' '), '--json'], {
            cwd: ROOT_DIRECTORY,
            encoding: 'utf8',
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        }),
    );

const listLinkedModules = (platform: string) =>
    Object.keys(
        readCommandJson(
            `expo-modules-autolinking react-native-config --platform ${platform}`,
        ).dependencies,
    );

const config: IntrospectedConfig = readCommandJson(
    'expo config --type introspect',
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application?.[0];

const listPermissions = ({ isRemoved }: { isRemoved: boolean }) =>
    (manifest['uses-permission'] ?? [])
        .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

describe('iOS', () => {
    test('audio is the only background mode', () => {
        expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
    });

    test('the time-sensitive entitlement is the only one, so there is no push', () => {
        expect(ios.entitlements).toEqual({
            'com.apple.developer.usernotifications.time-sensitive': true,
        });
    });

    test('the microphone has no usage description', () => {
        expect(ios.infoPlist).not.toHaveProperty(
            'NSMicrophoneUsageDescription',
        );
    });

    test('device backups include the stored data', () => {
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    });

    test('sijak:// links open the app', () => {
        expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
            CFBundleURLSchemes: expect.arrayContaining(['sijak']),
        });
    });

    test('the app launches in portrait and allows the landscape class display', () => {
        const orientations = ios.infoPlist.UISupportedInterfaceOrientations;

        expect(orientations?.[0]).toBe('UIInterfaceOrientationPortrait');
        expect(orientations).toContain('UIInterfaceOrientationLandscapeLeft');
    });

    test('notify-kit is not linked, so it cannot replace the notification delegate', () => {
        const linkedModules = listLinkedModules('ios');

        expect(linkedModules).toContain('react-native-screens');
        expect(linkedModules).not.toContain('react-native-notify-kit');
    });
});

describe('Android', () => {
    test('notify-kit is linked', () => {
        expect(listLinkedModules('android')).toContain(
            'react-native-notify-kit',
        );
    });

    test('the only service is the media playback service of notify-kit', () => {
        expect(application?.service?.map(({ $ }) => $)).toEqual([
            {
                'android:name': 'app.notifee.core.ForegroundService',
                'android:exported': 'false',
                'android:foregroundServiceType': 'mediaPlayback',
            },
        ]);
    });

    test('the manifest declares the service and exact alarm permissions, and no unexpected one', () => {
        expect(listPermissions({ isRemoved: false }).sort()).toEqual([
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'SCHEDULE_EXACT_ALARM',
            'USE_EXACT_ALARM',
            'VIBRATE',
            'WAKE_LOCK',
        ]);
    });

    test('no library can merge in the microphone permission', () => {
        expect(listPermissions({ isRemoved: true })).toContain('RECORD_AUDIO');
    });

    test.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
        '%s, which the libraries merge in for reminders, is not blocked',
        (permission) => {
            expect(listPermissions({ isRemoved: true })).not.toContain(
                permission,
            );
        },
    );

    test('the notification icon has the name that the ongoing notification uses', () => {
        expect(application?.['meta-data']?.map(({ $ }) => $)).toContainEqual({
            'android:name':
                'expo.modules.notifications.default_notification_icon',
            'android:resource': '@drawable/notification_icon',
        });
    });

    test('the storage limit is 200 MB', () => {
        expect(android.gradleProperties).toContainEqual({
            type: 'property',
            key: 'AsyncStorage_db_size_in_MB',
            value: '200',
        });
    });

    test('device backups include the stored data', () => {
        expect(application?.$['android:allowBackup']).toBe('true');
    });

    test('sijak:// links open the app', () => {
        const intentData = application?.activity?.[0]?.[
            'intent-filter'
        ]?.flatMap(({ data }) => data ?? []);

        expect(intentData).toContainEqual({ $: { 'android:scheme': 'sijak' } });
    });
});

describe('notification assets', () => {
    const { icon, sounds }: { icon: string; sounds: string[] } =
        config.plugins?.find(
            (plugin) => plugin[0] === 'expo-notifications',
        )?.[1];

    test('the bundled sounds are those that cue notifications use', () => {
        // A reaction call is played live only.
        const expectedFiles = TONES.filter(
            (tone) => tone !== 'reaction',
        ).flatMap((tone) =>
            [true, false].map((hasSound) =>
                getSoundFile({ tone, hasSound, hasVibration: true }),
            ),
        );

        expect(new Set(sounds.map((path) => basename(path)))).toEqual(
            new Set(expectedFiles),
        );
    });

    test.each(sounds)('%s is a valid Android resource name', (path) => {
        expect(basename(path)).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
    });

    test.each([icon, ...sounds])('%s exists', (path) => {
        expect(existsSync(join(ROOT_DIRECTORY, path))).toBe(true);
    });
});
