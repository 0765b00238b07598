const { availableParallelism } = require('node:os');

const appProjects = require('./app/jest.projects');

const nodeProject = {
    testEnvironment: 'node',
    transform: { '\\.tsx?$': '@swc/jest' },
    modulePathIgnorePatterns: ['/dist/'],
    // Looking up a global in Jest's sandbox is slow enough to dominate numeric loops.
    sandboxInjectedGlobals: ['Math'],
};

module.exports = {
    testTimeout: 60_000,
    // The default is one worker on two cores, although emulator and browser tests mostly wait.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
        {
            ...nodeProject,
            displayName: 'node',
            testMatch: ['<rootDir>/{domain,backend,dev,tools}/**/*.test.ts'],
            testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
        },
        { ...nodeProject, displayName: 'emulator', testMatch: ['<rootDir>/**/*.emulator.test.ts'] },
        {
            ...nodeProject,
            displayName: 'e2e',
            testMatch: ['<rootDir>/e2e/**/*.test.ts'],
            setupFilesAfterEnv: ['<rootDir>/e2e/support/setup.ts'],
        },
        ...appProjects,
    ],
};
