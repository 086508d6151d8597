const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'immer|react-redux|suncalc|@formatjs|@rneui|@gorhom|@shopify/flash-list';
const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
    packagePattern.replace('.pnpm', `.pnpm|${ESM_PACKAGES}`),
    ...otherPatterns,
];

/** Screen tests (`.test.tsx`) and device adapter tests run once per platform. */
function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/test'],
        testMatch: ['**/*.test.tsx', '**/services/device/**/*.test.ts'],
        setupFilesAfterEnv: ['<rootDir>/test/setup/hermes.ts', '<rootDir>/test/setup/native.ts'],
        transformIgnorePatterns,
    };
}

module.exports = {
    testTimeout: 120_000,
    workerIdleMemoryLimit: '2GB',
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['/node_modules/', '/services/device/'],
            transformIgnorePatterns,
        },
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
