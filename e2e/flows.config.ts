import { defineConfig } from '@playwright/test';

import { previewConfig } from './preview';

export default defineConfig({ ...previewConfig, testDir: 'flows', outputDir: '../test-results/flows' });
