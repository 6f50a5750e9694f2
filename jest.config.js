const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.tsx?$': 'babel-jest' },
  setupFiles: ['<rootDir>/test/support/environment.ts'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,utils,constants,functions,scripts,dev}/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{functions,rules,scripts}/**/*.test.ts'],
    },
  ],
};
