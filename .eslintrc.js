const NATIVE_ONLY_MODULES = [
    '@react-native-camera-roll/camera-roll',
    '@react-native-clipboard/clipboard',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-inappbrowser-reborn',
    'react-native-incall-manager',
    'react-native-keychain',
    'react-native-passkey',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-view-shot',
    'react-native-webrtc'
];

// A layer imports only from the layers after it.
const LAYERS = [
    'dev',
    'src/App',
    'src/UI/Screens',
    'src/UI/Overlays',
    'src/UI/Widgets',
    'src/UI/Components',
    'src/UI/Primitives',
    'src/Queries',
    'src/Api',
    'src/Services',
    'src/Utils',
    'src/Constants'
];
const LAYER_ZONES = LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) }));

module.exports = {
    root: true,
    extends: ['@react-native', 'plugin:react/jsx-runtime', 'plugin:react-native-a11y/basic'],
    plugins: ['import', 'i18next'],
    parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    env: { es2022: true },
    ignorePatterns: ['build/', 'server/', '*.d.ts'],
    settings: {
        'import/resolver': { typescript: { project: './jsconfig.json' } },
        'import/ignore': ['node_modules']
    },
    rules: {
        'no-undef': 'error',
        'import/no-unresolved': 'error',
        'import/named': 'error',
        'import/default': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, { target: 'index.js', from: 'dev' }] }],
        'react-native/no-raw-text': 'error',
        'react-native-a11y/has-accessibility-hint': 'off'
    },
    overrides: [
        {
            files: ['src/**/*.js'],
            excludedFiles: ['src/Services/Native/**', '**/__tests__/**'],
            rules: {
                'i18next/no-literal-string': 'error',
                'no-restricted-imports': ['error', ...NATIVE_ONLY_MODULES],
                'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'navigator', 'localStorage']
            }
        },
        { files: ['dev/**', 'e2e/**', '*.config.js', '*.mjs'], env: { browser: true, node: true } },
        { files: ['test/**', '**/__tests__/**'], env: { jest: true, node: true } }
    ]
};
