const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS = {
    domain: [],
    theme: [],
    catalog: ['domain'],
    i18n: ['domain'],
    reducer: ['domain'],
    storage: ['domain'],
    services: ['domain', 'storage/database.ts', 'theme/colors.ts'],
    store: ['reducer', 'storage', 'services', 'catalog', 'i18n', 'domain'],
};

const INTL_APIS_MISSING_IN_HERMES = [
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
];
const METHODS_MISSING_IN_HERMES = ['toSorted', 'formatRange', 'formatToParts', 'groupBy'];
const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';
const TIME_ZONE_MESSAGE = 'Hermes caches the zone offset. Use src/domain/dates or zonedTime.';

module.exports = defineConfig([
    { ignores: ['dist/', '**/.expo/', 'screenshots/', 'snapshots/', 'test-results/'] },
    expoConfig,
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            'no-empty': 'error',
            '@typescript-eslint/ban-ts-comment': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            // TypeScript checks these, and each rule parses every imported package.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['{src,dev,generator,bench}/**/*.{ts,tsx}'],
        ignores: ['**/*.test.*'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}'],
        ignores: ['**/*.test.*'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        { target: './src', from: ['./dev', './test', './generator', './bench'] },
                        {
                            target: ['./src/components', './src/navigation', './src/providers'],
                            from: ['./src/storage', './src/services/device'],
                        },
                        { target: './src/store', from: './src/services/device' },
                        ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
                            target: `./src/${layer}`,
                            from: './src',
                            except: [layer, ...allowedPaths].map((path) => `./${path}`),
                        })),
                    ],
                },
            ],
            'no-restricted-globals': ['error', 'Temporal', '__DEV__'],
            'no-restricted-properties': [
                'error',
                ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
                    object: 'Intl',
                    property,
                    message: HERMES_MESSAGE,
                })),
                ...METHODS_MISSING_IN_HERMES.map((property) => ({
                    property,
                    message: HERMES_MESSAGE,
                })),
                { object: 'I18nManager', property: 'isRTL', message: 'Use selectDirection.' },
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: "NewExpression[callee.name='Date'][arguments.length!=1]",
                    message: TIME_ZONE_MESSAGE,
                },
                {
                    selector:
                        'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)?String)$/]',
                    message: TIME_ZONE_MESSAGE,
                },
                {
                    selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
                    message: 'Use the Start or End property, which mirrors in right-to-left.',
                },
            ],
        },
    },
    {
        // These modules defer evaluation of large data with `require`.
        files: [
            'src/catalog/data/*.ts',
            'src/catalog/prose.ts',
            'src/i18n/{pluralRules,resources}.ts',
        ],
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
]);
