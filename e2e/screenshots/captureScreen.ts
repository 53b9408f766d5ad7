import path from 'node:path';

import { expect, test } from '@playwright/test';

import { createI18n } from '../../src/locales/i18n';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_TIMEOUT_MS = 500;
const MIN_TOUCH_TARGET_SIZE = 44;

/** Runs in the page. A browser ignores font scaling, so this applies the `maxFontSizeMultiplier` of each text. */
function enlargeText() {
  function findMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return 1;
  }

  const sizes = [...document.querySelectorAll('#root [dir], #root span, #root input')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, multiplier: findMultiplier(element) };
  });
  for (const { element, fontSize, lineHeight, multiplier } of sizes) {
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
}

/**
 * Runs in the page. Lists the controls that have no name or are smaller than a touch target. Controls
 * that divide a row between days or chart columns take their share of the width instead.
 */
function listInaccessibleControls(minSize) {
  const selector = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
    .map((role) => `[role=${role}]`)
    .join();
  return [...document.querySelectorAll(selector)].flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    const sharesRow = control.parentElement.childElementCount >= 7;
    const isTooSmall = Math.round(height) < minSize || (Math.round(width) < minSize && !sharesRow);
    const isShown = height > 0 && !control.closest('[aria-hidden=true]');
    return isShown && (!name || isTooSmall) ? [`${name}: ${width} × ${height}`] : [];
  });
}

/**
 * Declares the screenshot `screenshots/<project>/<name>.png`. `prepare` receives the page and a `t`
 * in the project's language. `height` replaces the viewport height, to show a long page whole.
 */
export function captureScreen(name, { url = '/', scenario = 'sample', height, prepare } = {}) {
  test(name, async ({ page, viewport }, { project }) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.setViewportSize({ ...viewport, height: height ?? viewport.height });

    await page.goto(`${url}${url.includes('?') ? '&' : '?'}scenario=${scenario}`);
    await expect(page.getByRole('button').first()).toBeAttached({ timeout: 20_000 });
    await prepare?.(page, createI18n(project.metadata.language).t);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    if (project.metadata.hasLargeText) {
      await page.evaluate(enlargeText);
    }

    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    expect(pageErrors).toEqual([]);
    expect(await page.evaluate(listInaccessibleControls, MIN_TOUCH_TARGET_SIZE)).toEqual([]);
  });
}
