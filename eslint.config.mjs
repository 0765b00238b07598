import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {
    regex: '(^|/)(dev|e2e|tools)/',
    message: 'Production code cannot import dev/, e2e/ or tools/.',
};
const APP_IMPORTS = { regex: '^@lapel/app|/app/src/', message: 'Only dev/ can import app/.' };
const BACKEND_IMPORTS = {
    regex: '^@lapel/backend|/backend/src/',
    message: 'Only dev/ can import backend/.',
};
const PLATFORM_IMPORTS = {
    regex: '(^|/)platform/',
    message: 'Only entries import platform/. Use the injected services.',
};
const RUNTIME_IMPORTS = { regex: '^(node:|firebase|react|expo)', message: 'domain/ does no I/O.' };

const MISSING_HERMES_APIS = [
    ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'PluralRules'].map(
        (property) => ({ object: 'Intl', property }),
    ),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { property: 'toSorted' },
].map((api) => ({ ...api, message: 'Hermes does not implement it.' }));

const IMPURE_APIS = [
    { object: 'Date', property: 'now' },
    { object: 'Math', property: 'random' },
].map((api) => ({ ...api, message: 'domain/ takes the time and the seed as parameters.' }));

function restrictImports(...patterns) {
    return { 'no-restricted-imports': ['error', { patterns }] };
}

export default typescript.config(
    { ignores: ['**/dist/', '**/.expo/', '**/ios/', '**/android/', '.dev-data/'] },
    js.configs.recommended,
    typescript.configs.strict,
    {
        plugins: { 'import-sort': importSort },
        rules: {
            'import-sort/imports': 'error',
            curly: 'error',
            eqeqeq: 'error',
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { disallowTypeAnnotations: false },
            ],
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
        },
    },
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: TEST_FILES,
        rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
    },
    {
        files: ['{app,dev}/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: reactHooks.configs.recommended.rules,
    },
    {
        files: ['domain/**/*.ts'],
        ignores: TEST_FILES,
        rules: {
            ...restrictImports(DEV_IMPORTS, APP_IMPORTS, BACKEND_IMPORTS, RUNTIME_IMPORTS),
            'no-restricted-properties': ['error', ...MISSING_HERMES_APIS, ...IMPURE_APIS],
        },
    },
    {
        files: ['backend/**/*.ts'],
        ignores: TEST_FILES,
        rules: restrictImports(DEV_IMPORTS, APP_IMPORTS),
    },
    {
        files: ['app/**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            ...restrictImports(DEV_IMPORTS, BACKEND_IMPORTS),
            'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
            'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
        },
    },
    {
        files: ['app/src/**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, 'app/src/platform/**'],
        rules: restrictImports(DEV_IMPORTS, BACKEND_IMPORTS, PLATFORM_IMPORTS),
    },
    {
        files: ['app/src/**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, 'app/src/styles/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
                    message: 'Take colours from the theme or the garment palette.',
                },
            ],
        },
    },
);
