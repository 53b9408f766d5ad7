import { captureScreen } from './captureScreen';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getAddButton(page, t) {
  return getButton(page, t('common.addOneServing', { name: t('common.categoryNames.vegetables') }));
}

async function showSlide(page, t, slideIndex) {
  for (let index = 0; index < slideIndex; index++) {
    await getButton(page, t('onboarding.next')).click();
  }
}

['logging', 'week', 'notice'].forEach((name, slideIndex) =>
  captureScreen(`onboarding-${name}`, {
    scenario: 'fresh-install',
    prepare: (page, t) => showSlide(page, t, slideIndex),
  }),
);

for (const documentId of ['terms', 'privacy', 'medical-notice']) {
  captureScreen(`legal-${documentId}`, { url: `/legal/${documentId}` });
}

captureScreen('today');
captureScreen('today-snackbar', { prepare: (page, t) => getAddButton(page, t).click() });
captureScreen('today-past-day', { prepare: (page, t) => getButton(page, t('today.previousDay')).click() });
captureScreen('today-hint', { scenario: 'empty', prepare: (page, t) => getAddButton(page, t).click() });
captureScreen('today-many-categories', { scenario: 'many-categories', height: 1200 });

for (const scenario of [
  'empty',
  'all-hidden',
  'no-targets',
  'ad',
  'failing-writes',
  'corrupt-data',
  'unreadable-month',
  'unreadable-diary',
]) {
  captureScreen(`today-${scenario}`, { scenario });
}

captureScreen('log-sheet', {
  url: '/log?categoryId=vegetables',
  async prepare(page, t) {
    await page.getByRole('radio', { name: t('common.meals.lunch') }).click();
    await getButton(page, t('entries.sheet.increment')).click();
    await page.getByRole('button', { name: /^Br[oó]c+oli$/ }).click();
  },
});
captureScreen('log-sheet-search', {
  url: '/log?categoryId=vegetables',
  prepare: (page) => page.getByRole('searchbox').fill('pota'),
});
captureScreen('log-sheet-no-results', {
  url: '/log?categoryId=vegetables',
  prepare: (page) => page.getByRole('searchbox').fill('Huauzontle'),
});
captureScreen('log-sheet-future-date', { url: '/log?categoryId=vegetables&date=2027-01-15' });

captureScreen('copy-entries', { url: '/copy-entries' });
captureScreen('copy-entries-empty', { url: '/copy-entries', scenario: 'empty' });

captureScreen('day-entries', { url: '/entries/carbohydrates' });
captureScreen('day-entries-deleted', {
  url: '/entries/vegetables',
  prepare: (page, t) =>
    page
      .getByRole('button', { name: t('entries.deleteEntry', { name: '' }) })
      .first()
      .click(),
});
captureScreen('day-entries-empty', { url: '/entries/legumes' });
captureScreen('assign-foods', { url: '/assign-foods?startDate=2027-01-11&endDate=2027-01-17' });
captureScreen('loading', {
  url: '/assign-foods?startDate=2026-09-21&endDate=2026-09-27',
  scenario: 'slow-storage',
});
captureScreen('crash', { scenario: 'crash' });
captureScreen('not-found', { url: '/missing' });
captureScreen('write-failed-on-page', {
  url: '/entries/fruits',
  scenario: 'failing-writes',
  prepare: (page, t) =>
    page
      .getByRole('button', { name: t('entries.deleteEntry', { name: '' }) })
      .first()
      .click(),
});
