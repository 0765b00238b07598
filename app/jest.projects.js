const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@d11',
    '@gorhom',
    '@shopify',
    '@formatjs',
    '@reduxjs',
    'react-redux',
    'react-error-boundary',
    'immer',
    'color',
    'firebase',
    '@firebase',
];

module.exports = ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
    transform: {
        '\\.(m?js|jsx|tsx?)$': [
            'babel-jest',
            {
                presets: ['babel-preset-expo'],
                caller: { name: 'metro', bundler: 'metro', platform },
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
}));
