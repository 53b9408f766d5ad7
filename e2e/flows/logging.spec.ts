import { expect, test } from '@playwright/test';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getAddButton = (page, name) => getButton(page, `Add one serving of ${name}`);
const getAddButtons = (page) => page.getByRole('button', { name: /^(Add one serving|Añadir una ración)/ });

function listAddButtonBoxes(page) {
  return getAddButtons(page).evaluateAll((buttons) =>
    buttons.map((button) => button.getBoundingClientRect().toJSON()),
  );
}

test('a new user onboards, logs, names a food, undoes, and finds the result after a relaunch', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Next').click();
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await getButton(page, 'Continue').click();

  await getAddButton(page, 'Vegetables').click();
  await getButton(page, 'Tomato').click();
  await getAddButton(page, 'Fruits').click();
  await getButton(page, 'Undo').click();
  await page.reload();

  await expect(getButton(page, 'Fruits, 0 of 2')).toBeVisible();
  await getButton(page, 'Vegetables, 1 of 3').click();
  await expect(getButton(page, 'Delete Tomato')).toBeVisible();
});

test('a long press opens the sheet and logs nothing', async ({ page }) => {
  await page.goto('/?scenario=sample');

  await getAddButton(page, 'Vegetables').click({ delay: 600 });

  await expect(page.getByText('Today · 2 / 3')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Vegetables, 2 of 3')).toBeVisible();
});

test('a swipe deletes an entry without opening it', async ({ page }) => {
  await page.goto('/entries/vegetables?scenario=sample');
  const { x, y, width, height } = await page.getByRole('button', { name: /^Broccoli, / }).boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Removed Broccoli')).toBeVisible();
  await expect(page).toHaveURL(/\/entries\/vegetables/);
});

for (const [locale, width] of [
  ['en-US', 390],
  ['es-ES', 390],
  ['es-ES', 320],
]) {
  test.describe(`in ${locale} at ${width} points`, () => {
    test.use({ locale, viewport: { width, height: 1100 } });

    test('no + moves while every target is passed', async ({ page }) => {
      await page.goto('/?scenario=empty');
      const addButtons = getAddButtons(page);
      await expect(addButtons).toHaveCount(8);
      const initialBoxes = await listAddButtonBoxes(page);

      for (const addButton of await addButtons.all()) {
        await addButton.click({ clickCount: 11 });
      }

      expect(await listAddButtonBoxes(page)).toEqual(initialBoxes);
    });

    test('the snackbar ends before the + column', async ({ page }) => {
      await page.goto('/?scenario=sample');
      await getAddButtons(page).first().click();

      const snackbarBox = await page.getByTestId('undo-snackbar').boundingBox();

      const [addButtonBox] = await listAddButtonBoxes(page);
      expect(snackbarBox.x + snackbarBox.width).toBeLessThan(addButtonBox.x);
    });
  });
}
