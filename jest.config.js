const common = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist)/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test-support/empty-style.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test-support/$1',
  },
};

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testRegex: '(?<!\\.phone)\\.test\\.ts$',
      setupFiles: ['<rootDir>/test-support/seed-properties.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
    },
    {
      ...common,
      displayName: 'phone',
      preset: 'jest-expo',
      testRegex: '(\\.phone\\.test\\.ts|\\.test\\.tsx)$',
      setupFiles: [
        '<rootDir>/test-support/seed-properties.ts',
        '<rootDir>/test-support/phone-setup.ts',
      ],
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@maplibre|@shopify|nativewind|sonner-native|standard-navigation))',
      ],
    },
  ],
};
