// Lets Expo load the TypeScript files that this configuration imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { LANGUAGES, type Language } from './src/domain/language';
import { loadStrings } from './src/i18n/resources';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';

const APPLICATION_ID = 'com.parkward.app';

// .env.example describes each variable. An empty value counts as unset.
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
const easProjectId = process.env.EAS_PROJECT_ID || undefined;

const config: ExpoConfig = {
    name: 'Parkward',
    slug: 'parkward',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: LIGHT_COLORS.brandSurface,
    icon: './assets/icon.png',
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, buildLocale(language)])),
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        // Lets a reminder appear while a Focus is on.
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
        package: APPLICATION_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: LIGHT_COLORS.brandSurface,
        },
        permissions: [
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.SCHEDULE_EXACT_ALARM',
        ],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    plugins: [
        './plugins/withoutPushEntitlement.ts',
        [
            'expo-notifications',
            { icon: './assets/notification-icon.png', color: LIGHT_COLORS.progressFill },
        ],
        [
            'expo-calendar',
            { calendarPermission: getCalendarPrompt('en'), remindersPermission: false },
        ],
        ['expo-localization', { supportedLocales: LANGUAGES }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-light.png',
                // Android masks the image to a circle of this diameter.
                imageWidth: 192,
                backgroundColor: LIGHT_COLORS.canvas,
                dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.canvas },
            },
        ],
        ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    ],
    extra: {
        hasGoogleMapsKey: {
            ios: iosGoogleMapsApiKey !== undefined,
            android: androidGoogleMapsApiKey !== undefined,
        },
        eas: { projectId: easProjectId },
    },
};

export default config;

/** Top-level keys would also be written to Android's resources and fail its release lint. */
function buildLocale(language: Language): { ios: Record<string, string> } {
    const prompt = getCalendarPrompt(language);
    return {
        ios: { NSCalendarsUsageDescription: prompt, NSCalendarsFullAccessUsageDescription: prompt },
    };
}

function getCalendarPrompt(language: Language): string {
    return loadStrings(language).permissions.calendar;
}
