const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // It exports itself only for `import`.
  '^jsonriver$': '<rootDir>/node_modules/jsonriver/dist/index.js'
};

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns: ['/node_modules/(?!jsonriver)'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      moduleNameMapper
    }
  ]
};
