import { defineConfig } from '@playwright/test';

import { previewConfig } from './preview';

const LOCALES = { en: 'en-US', es: 'es-ES' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

function createProject(colorScheme, language, viewport, hasLargeText = false) {
  return {
    name: `${colorScheme}-${language}-${viewport.width}${hasLargeText ? '-large-text' : ''}`,
    metadata: { language, hasLargeText },
    use: { colorScheme, viewport, locale: LOCALES[language], deviceScaleFactor: 2, reducedMotion: 'reduce' },
  };
}

export default defineConfig({
  ...previewConfig,
  testDir: 'screenshots',
  outputDir: '../test-results/screenshots',
  projects: [
    ...['light', 'dark'].flatMap((colorScheme) =>
      Object.keys(LOCALES).flatMap((language) =>
        VIEWPORTS.map((viewport) => createProject(colorScheme, language, viewport)),
      ),
    ),
    createProject('light', 'es', VIEWPORTS[0], true),
  ],
});
