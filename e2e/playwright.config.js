import {defineConfig} from '@playwright/test';
import {
  BASE_CONFIG,
  BUILD_PROJECTS,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
} from './support/baseConfig.js';

export default defineConfig(BASE_CONFIG, {
  use: {locale: 'en-GB'},
  projects: [
    ...BUILD_PROJECTS,
    {
      name: 'phone',
      testDir: 'phone',
      dependencies: ['build preview'],
      use: {viewport: PHONE_VIEWPORT},
    },
    {
      name: 'web',
      testDir: 'web',
      dependencies: ['build web'],
      use: {viewport: DESKTOP_VIEWPORT},
    },
    {
      name: 'phoneAndWeb',
      testDir: 'phoneAndWeb',
      dependencies: ['build preview', 'build web'],
      use: {viewport: DESKTOP_VIEWPORT},
    },
  ],
});
