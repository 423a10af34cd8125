// The path aliases of tsconfig.json.
const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

// Prefixes of the packages that ship Flow, TypeScript or ES modules.
const TRANSFORMED_PACKAGES = ['@?react-native', '@?expo', 'arktype', 'standard-navigation'];
// Already CommonJS, and a large share of the time that a cold Babel cache costs.
const UNTRANSFORMED_DIRECTORIES = [
  '@react-native/babel-preset',
  'expo-router/build',
  'react-native-reanimated/plugin',
  'react-native/Libraries/Renderer/implementations',
];

function createNativeProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', platform },
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    // Resolves react-native-worklets, and no other package, to its JavaScript-only runtime.
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper,
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      `/node_modules/(${UNTRANSFORMED_DIRECTORIES.join('|')})/`,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      // Jest's CommonJS runtime cannot run import().
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { plugins: ['@babel/transform-dynamic-import'] }],
      },
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/unit/setup.ts'],
      moduleNameMapper,
      // arktype ships only ES modules.
      transformIgnorePatterns: ['/node_modules/(?!arktype/)'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
