import { defineConfig } from 'vitest/config';

const project = (name, include, options) => ({
  test: {
    name,
    include,
    exclude: ['**/node_modules/**', '**/*.phone.test.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Only test files need Vite. Node loads the rest sooner, and runs it faster.
    server: { deps: { external: [/(?<!\.test)\.js$/] } },
    expect: { poll: { timeout: 20_000 } },
    ...options,
  },
});

export default defineConfig({
  test: {
    globalSetup: ['scripts/lib/buildForTests.js', 'server/test/support/database.js'],
    silent: 'passed-only',
    projects: [
      project('shared', ['packages/shared/**/*.test.js']),
      project('server', ['server/**/*.test.js']),
      project('app', ['mobile/{src,test}/**/*.test.js', 'web/src/**/*.test.js', 'scripts/**/*.test.js']),
      project('browser', ['web/e2e/**/*.test.js'], {
        testTimeout: 180_000,
      }),
    ],
  },
});
