import { captureScreen } from './captureScreen';

const CUSTOM_CATEGORY = { url: '/categories/custom-0', scenario: 'many-categories' };

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

captureScreen('categories', { url: '/categories' });

captureScreen('categories-reordering', {
  url: '/categories',
  prepare: (page, t) => pressButton(page, t('categories.list.reorder')),
});

captureScreen('categories-all-hidden', { url: '/categories', scenario: 'all-hidden' });

captureScreen('categories-archived', {
  url: '/categories',
  scenario: 'many-categories',
  async prepare(page, t) {
    await pressButton(page, 'Fermented and pickled foods 30');
    await pressButton(page, t('categories.editor.archive'));
    await page.getByText(t('categories.list.archivedNote')).evaluate((note) => note.scrollIntoView());
  },
});

captureScreen('category-new', {
  url: '/categories/new',
  prepare: (page, t) => fillField(page, t('categories.editor.name'), 'Seeds'),
});

captureScreen('category-errors', {
  url: '/categories/new',
  async prepare(page, t) {
    await fillField(page, t('categories.editor.name'), 'agua');
    await fillField(page, t('categories.target.label'), '2,3');
  },
});

captureScreen('category-built-in', {
  url: '/categories/vegetables',
  height: 1200,
  async prepare(page, t) {
    await page.getByRole('radio', { name: t('categories.periods.weekly') }).click();
    await fillField(page, t('categories.target.label'), '17,5');
    await pressButton(page, t('categories.editor.moreIcons'));
  },
});

captureScreen('category-hidden', { url: '/categories/water' });

captureScreen('category-deletion', {
  ...CUSTOM_CATEGORY,
  prepare: (page, t) => pressButton(page, t('categories.editor.delete')),
});

captureScreen('category-not-found', { url: '/categories/unknown' });

captureScreen('presets', {
  url: '/categories/presets',
  height: 1200,
  prepare: (page) => page.getByRole('radio').nth(1).click(),
});

captureScreen('presets-applied', {
  url: '/categories/presets',
  async prepare(page) {
    await page.getByRole('radio').last().click();
    await page.getByRole('button').last().click();
  },
});

captureScreen('category-reset', {
  url: '/categories',
  async prepare(page, t) {
    await pressButton(page, t('common.categoryNames.fruits'));
    await pressButton(page, t('categories.target.increment'));
    await pressButton(page, t('common.save'));
    await pressButton(page, t('common.categoryNames.fruits'));
    await pressButton(page, t('categories.editor.reset'));
  },
});

captureScreen('category-deletion-failed', {
  url: '/categories',
  scenario: 'failing-writes',
  async prepare(page, t) {
    page.on('dialog', (dialog) => dialog.accept());
    await pressButton(page, t('categories.editor.newTitle'));
    await fillField(page, t('categories.editor.name'), 'Seeds');
    await pressButton(page, t('common.save'));
    await pressButton(page, 'Seeds');
    await pressButton(page, t('categories.editor.delete'));
  },
});
