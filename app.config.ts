import type { ExpoConfig } from 'expo/config';
import {
    withEntitlementsPlist,
    withGradleProperties,
    type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.sijak.timer';

// The default of 6 MB would hold only about 12,000 sessions.
const STORAGE_SIZE_PROPERTY = {
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
} as const;

const withStorageSize: ConfigPlugin = (baseConfig) =>
    withGradleProperties(baseConfig, (gradleConfig) => {
        gradleConfig.modResults = [
            ...gradleConfig.modResults.filter(
                (entry) =>
                    entry.type !== 'property' ||
                    entry.key !== STORAGE_SIZE_PROPERTY.key,
            ),
            STORAGE_SIZE_PROPERTY,
        ];
        return gradleConfig;
    });

// The plugin of expo-notifications always adds the push entitlement, but every
// notification of the app is local.
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
    withEntitlementsPlist(baseConfig, (entitlementsConfig) => {
        delete entitlementsConfig.modResults['aps-environment'];
        return entitlementsConfig;
    });

// The dependencies of expo-notifications declare these for launcher badges,
// push and install attribution.
const UNUSED_NOTIFICATION_PERMISSIONS = [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
    name: 'Sijak',
    slug: 'sijak',
    scheme: 'sijak',
    version,
    platforms: ['ios', 'android'],
    // The navigator sets the orientation of each screen.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon-light.png',
    ios: {
        bundleIdentifier: APPLICATION_ID,
        buildNumber: '1',
        supportsTablet: true,
        icon: {
            light: './assets/images/icon-light.png',
            dark: './assets/images/icon-dark.png',
            tinted: './assets/images/icon-tinted.png',
        },
        entitlements: {
            'com.apple.developer.usernotifications.time-sensitive': true,
        },
        infoPlist: {
            ITSAppUsesNonExemptEncryption: false,
            // Device backups then carry routines and history to a new phone.
            RCTAsyncStorageExcludeFromBackup: false,
            UIBackgroundModes: ['audio'],
        },
    },
    android: {
        package: APPLICATION_ID,
        versionCode: 1,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-foreground.png',
            monochromeImage: './assets/images/adaptive-monochrome.png',
            backgroundColor: '#FFFFFF',
        },
        permissions: [
            'android.permission.USE_EXACT_ALARM',
            // Android 12 has no USE_EXACT_ALARM.
            'android.permission.SCHEDULE_EXACT_ALARM',
            'android.permission.VIBRATE',
            'android.permission.WAKE_LOCK',
        ],
        blockedPermissions: [
            'android.permission.ACCESS_NOTIFICATION_POLICY',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            ...UNUSED_NOTIFICATION_PERMISSIONS,
        ],
        predictiveBackGestureEnabled: false,
    },
    plugins: [
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                // On Android this would declare a second, unused media service.
                // `UIBackgroundModes` above enables background audio on iOS.
                enableBackgroundPlayback: false,
            },
        ],
        [
            'expo-notifications',
            {
                icon: './assets/images/notification-icon.png',
                color: '#EF3B3B',
                sounds: [
                    './assets/sounds/finish.wav',
                    './assets/sounds/rest.wav',
                    './assets/sounds/silence.wav',
                    './assets/sounds/switch_sides.wav',
                    './assets/sounds/warning.wav',
                    './assets/sounds/work.wav',
                ],
            },
        ],
        [
            'react-native-notify-kit',
            { android: { foregroundService: { types: ['mediaPlayback'] } } },
        ],
        [
            'expo-splash-screen',
            {
                // The splash precedes the theme setting, and white would flash in Dark.
                image: './assets/images/splash.png',
                imageWidth: 160,
                backgroundColor: '#000000',
            },
        ],
    ],
};

export default withoutPushEntitlement(withStorageSize(config));
