// Metro picks `.web.js` twins by name, and threads and mocks are loaded by path, so no import leads to them.
export default {
  workspaces: {
    '.': {
      entry: ['bench/*.js', 'scripts/*.js', 'server/**/worker.js', 'server/test/releases/capture.js'],
      project: ['{bench,bin,scripts,server}/**/*.js'],
      // Only their data files are read.
      ignoreDependencies: ['geografis', 'idn-area-data'],
    },
    mobile: {
      entry: ['index.js', 'src/**/*.web.js', '{src,test}/**/*.test.js', 'test/phone/memoryFiles.js'],
      project: ['{src,test}/**/*.js'],
      babel: true,
      // Its plugin assumes a managed Expo app, and this one is bare.
      expo: false,
      // Named by an alias in `metro.config.cjs`.
      ignoreDependencies: ['react-native-web-linear-gradient'],
    },
    'packages/shared': { entry: ['**/*.test.js'], includeEntryExports: true },
    // A page picks its text by the language's name.
    web: { entry: ['src/pages/*/main.jsx', 'src/**/text.js', '**/*.test.js'] },
  },
};
