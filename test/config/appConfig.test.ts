import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import easConfig from '../../eas.json';
import { LANGUAGES } from '../../src/domain/language';

interface XmlElement {
    $: Record<string, string>;
}

/** Runs every config plugin, as a build does, and returns the native files' content. */
function introspectConfig(environment: Record<string, string>) {
    const output = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        {
            encoding: 'utf8',
            env: {
                ...process.env,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_UNSTABLE_HEADLESS: '1',
                EXPO_NO_DOTENV: '1',
                ...environment,
            },
        },
    );
    const { _internal, ...config } = JSON.parse(output);
    const { ios, android } = _internal.modResults;
    return { config, ...ios, manifest: android.manifest.manifest };
}

type Introspection = ReturnType<typeof introspectConfig>;

function getAndroidMapsKey({ manifest }: Introspection) {
    const entries: XmlElement[] = manifest.application[0]['meta-data'];
    const entry = entries.find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');
    return entry?.$['android:value'];
}

describe('without keys', () => {
    let result: Introspection;
    beforeAll(() => {
        result = introspectConfig({ GOOGLE_MAPS_IOS_API_KEY: '', GOOGLE_MAPS_ANDROID_API_KEY: '' });
    });

    function listAndroidPermissions(mergeRule: 'remove' | undefined) {
        const elements: XmlElement[] = result.manifest['uses-permission'];
        return elements
            .filter(({ $ }) => $['tools:node'] === mergeRule)
            .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
            .sort();
    }

    test('Android declares calendar, notifications and exact alarms, and no location', () => {
        expect(listAndroidPermissions(undefined)).toEqual([
            'INTERNET',
            'POST_NOTIFICATIONS',
            'READ_CALENDAR',
            'SCHEDULE_EXACT_ALARM',
            'VIBRATE',
            'WRITE_CALENDAR',
        ]);
    });

    test('Android removes the storage and overlay permissions that libraries add', () => {
        expect(listAndroidPermissions('remove')).toEqual([
            'READ_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
        ]);
    });

    test('Android leaves predictive back off', () => {
        const { $ } = result.manifest.application[0];

        expect($['android:enableOnBackInvokedCallback']).toBe('false');
    });

    test('iOS describes calendar access, and no location, tracking or Reminders access', () => {
        const keys = Object.keys(result.infoPlist).filter((key) =>
            key.includes('UsageDescription'),
        );

        expect(keys.sort()).toEqual([
            'NSCalendarsFullAccessUsageDescription',
            'NSCalendarsUsageDescription',
            // A build phase of expo-dev-client removes this key from release builds.
            'NSLocalNetworkUsageDescription',
        ]);
    });

    test('iOS has the time-sensitive entitlement and no push entitlement', () => {
        expect(result.entitlements).toEqual({
            'com.apple.developer.usernotifications.time-sensitive': true,
        });
    });

    test('iOS has no background mode', () => {
        expect(result.infoPlist).not.toHaveProperty('UIBackgroundModes');
    });

    test('iOS follows the system theme', () => {
        expect(result.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    });

    test('every language is available as the per-app language', () => {
        expect(result.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    });

    test('expo-localization does not control the layout direction', () => {
        expect(Object.keys(result.infoPlist).filter((key) => key.endsWith('RTL'))).toEqual([]);
    });

    test.each(LANGUAGES)('the %s calendar prompt is iOS-only and needs no escaping', (language) => {
        const prompt = expect.stringMatching(/^[^"\\]+$/);

        expect(result.config.locales[language]).toEqual({
            ios: {
                NSCalendarsUsageDescription: prompt,
                NSCalendarsFullAccessUsageDescription: prompt,
            },
        });
    });

    test('every referenced image exists', () => {
        const paths = JSON.stringify(result.config).match(/\.\/assets\/[^"]+/g)!;

        expect(paths.filter((path) => !existsSync(path))).toEqual([]);
    });

    test('neither native project has a Google Maps key', () => {
        expect([result.infoPlist.GMSApiKey, getAndroidMapsKey(result)]).toEqual([
            undefined,
            undefined,
        ]);
    });

    test('hasGoogleMapsKey is false for both platforms', () => {
        expect(result.config.extra.hasGoogleMapsKey).toEqual({ ios: false, android: false });
    });
});

describe('with Google Maps keys', () => {
    let result: Introspection;
    beforeAll(() => {
        result = introspectConfig({
            GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
            GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
        });
    });

    test('each native project has its own key', () => {
        expect([result.infoPlist.GMSApiKey, getAndroidMapsKey(result)]).toEqual([
            'ios-key',
            'android-key',
        ]);
    });

    test('hasGoogleMapsKey is true for both platforms', () => {
        expect(result.config.extra.hasGoogleMapsKey).toEqual({ ios: true, android: true });
    });
});

test('eas.json has development, preview and production profiles', () => {
    expect(Object.keys(easConfig.build)).toEqual(['development', 'preview', 'production']);
});
