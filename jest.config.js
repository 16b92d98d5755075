// A zone with daylight saving time and a UTC offset exposes date errors.
process.env.TZ = 'America/New_York';

const moduleNameMapper = {
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@src/(.*)$': '<rootDir>/src/$1',
};

const createProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/helpers/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup.ts'],
    moduleNameMapper,
});

// Checks the generated native projects and the assets, for both platforms.
const buildProject = {
    displayName: 'build',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/test/build/**/*.test.ts'],
    moduleNameMapper,
};

module.exports = {
    projects: [createProject('ios'), createProject('android'), buildProject],
    testTimeout: 60_000,
};
