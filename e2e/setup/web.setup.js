import {test} from '@playwright/test';
import {WEB_BUILD_DIRECTORY} from '../support/baseConfig.js';
import {runViteBuild} from './runViteBuild.js';

test('builds the web version', () => runViteBuild('web', WEB_BUILD_DIRECTORY));
