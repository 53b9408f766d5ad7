import { expect, test } from '@playwright/test';

const FRAME_COUNT = 30;

/** Taps + and returns the number of distinct positions that the row's bar takes in the following frames. */
async function countBarPositions(page) {
  await page.goto('/?scenario=empty');
  const row = page.getByRole('button', { name: 'Vegetables, 0 of 3' });
  return row.evaluate(async (rowElement, frameCount) => {
    const fill = rowElement.querySelector('[style*="translateX"]');
    const transforms = new Set([fill.style.transform]);
    rowElement.parentElement.querySelector('[aria-label^="Add one serving"]').click();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
      transforms.add(fill.style.transform);
    }
    return transforms.size;
  }, FRAME_COUNT);
}

test('a bar springs to its value', async ({ page }) => {
  expect(await countBarPositions(page)).toBeGreaterThan(2);
});

test('a bar jumps to its value with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await countBarPositions(page)).toBe(2);
});
