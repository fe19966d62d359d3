import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each test file starts servers of its own, so files can share the modules, which load slowly.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['server/src/**/*.test.ts'] } },
      // The app's store against the real server, with no browser between them.
      { extends: true, test: { name: 'integration', include: ['e2e/integration/**/*.test.ts'] } },
    ],
  },
});
