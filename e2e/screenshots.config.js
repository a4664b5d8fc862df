// `npm run screenshots` writes every screen and state to screenshots/.
import {defineConfig} from '@playwright/test';
import {
  BASE_CONFIG,
  BUILD_PROJECTS,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
} from './support/baseConfig.js';

export default defineConfig(BASE_CONFIG, {
  testDir: 'screenshots',
  timeout: 300_000,
  use: {locale: 'ru-RU'},
  projects: [
    ...BUILD_PROJECTS,
    {
      name: 'phone',
      testMatch: '*.phone.js',
      dependencies: ['build preview'],
      use: {viewport: PHONE_VIEWPORT},
    },
    {
      name: 'web',
      testMatch: '*.web.js',
      dependencies: ['build web'],
      use: {viewport: DESKTOP_VIEWPORT},
    },
    {name: 'public', testMatch: '*.public.js', use: {viewport: PHONE_VIEWPORT}},
  ],
});
