const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/utils/**/*.test.ts'],
      setupFiles: ['<rootDir>/scripts/jest/setup-logic.ts'],
      // d3 is published as ES modules only.
      transform: { '\\.(ts|m?js)$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!d3-|internmap)'],
      // Without this every use of a global goes through the sandbox, which slows arithmetic tenfold.
      sandboxInjectedGlobals: ['Math', 'BigInt', 'Number'],
    },
    {
      ...shared,
      displayName: 'app',
      preset: 'jest-expo',
      moduleNameMapper: {
        ...shared.moduleNameMapper,
        '^(d3-[a-z-]+|internmap)$': '<rootDir>/node_modules/$1/dist/$1.min.js',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/{components,services}/**/*.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/scripts/jest/setup-logic.ts', '<rootDir>/scripts/jest/setup-app.ts'],
    },
  ],
};
