import {defineConfig} from 'vitest/config';

// Tests of local dates assume this zone unless they set another.
process.env.TZ = 'Europe/Moscow';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['packages/*/test/**/*.test.js'],
          unstubEnvs: true,
        },
      },
      {test: {name: 'web', include: ['web/test/**/*.test.js']}},
      {
        test: {
          name: 'sync',
          include: ['e2e/sync/**/*.test.js'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
