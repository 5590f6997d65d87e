const UNCOMPILED_PACKAGES =
  '.*react-native|@?expo|@react-navigation|@gorhom|@reduxjs|react-redux|immer|uuid|flatbush|flatqueue|standard-navigation';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.phone.test.js'],
  setupFiles: ['<rootDir>/test/phone/mockNativeModules.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES})`,
    '/react-native-reanimated/plugin/',
    '/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('android'), project('ios')], testTimeout: 120_000 };
