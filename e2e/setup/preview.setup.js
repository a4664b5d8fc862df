import {test} from '@playwright/test';
import {PREVIEW_BUILD_DIRECTORY} from '../support/baseConfig.js';
import {runViteBuild} from './runViteBuild.js';

test('builds the phone preview', () =>
  runViteBuild('dev', PREVIEW_BUILD_DIRECTORY));
