import { captureScreen } from './captureScreen';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

captureScreen('foods', { url: '/foods' });

captureScreen('foods-no-results', {
  url: '/foods',
  prepare: (page) => page.getByRole('searchbox').fill('Xoconostle'),
});

captureScreen('foods-none-hidden', {
  url: '/foods',
  prepare: (page, t) => selectOption(page, t('foods.list.archived')),
});

captureScreen('foods-hidden', {
  url: '/foods',
  async prepare(page, t) {
    await page.getByRole('searchbox').fill('tomat');
    await page.getByRole('button', { name: /^Tomat[eo]$/ }).click();
    await pressButton(page, t('foods.editor.hide'));
  },
});

captureScreen('foods-empty-category', {
  url: '/foods',
  scenario: 'many-categories',
  prepare: (page) => selectOption(page, 'Category 2'),
});

captureScreen('food-new', {
  url: '/foods/new',
  prepare: (page, t) => pressButton(page, t('common.save')),
});

captureScreen('food-built-in', {
  url: '/foods/broccoli',
  prepare: (page, t) => selectOption(page, t('common.categoryNames.legumes')),
});

captureScreen('food-custom', {
  url: '/foods',
  async prepare(page, t) {
    await page.getByRole('searchbox').fill('Xoconostle');
    await pressButton(page, t('foods.empty.add'));
    await page
      .getByRole('radio', { name: t('common.categoryNames.fruits') })
      .last()
      .click();
    await pressButton(page, t('common.save'));
    await pressButton(page, 'Xoconostle');
  },
});
