const createProject = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpJest.js'],
  transform: {
    '\\.css$': '<rootDir>/test/helpers/cssTransformer.js',
    '\\.svg$': '<rootDir>/test/helpers/svgTransformer.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|@fortawesome/react-native|@iconify|react-error-boundary))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: [
    createProject('android'),
    // iOS has no system Back.
    { ...createProject('ios'), testPathIgnorePatterns: ['androidSystemBack'] },
  ],
  // The first render transforms React Native, which is slow on a cold cache.
  testTimeout: 180_000,
};
