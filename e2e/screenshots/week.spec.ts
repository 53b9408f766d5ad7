import { captureScreen } from './captureScreen';

const url = '/week';

function openPreviousWeek(page, t) {
  return page.getByRole('button', { name: t('week.previousWeek') }).click();
}

captureScreen('week', { url, height: 1000 });
captureScreen('week-completed', { url, prepare: openPreviousWeek });
captureScreen('week-explanation', {
  url,
  prepare: (page, t) => page.getByRole('button', { name: t('week.score.label_other') }).click(),
});
captureScreen('week-empty', { url, scenario: 'empty' });
captureScreen('week-before-install', { url, scenario: 'empty', prepare: openPreviousWeek });
captureScreen('week-one-category', { url, scenario: 'one-category' });
captureScreen('week-many-categories', { url, scenario: 'many-categories', height: 1300 });
captureScreen('week-no-targets', { url, scenario: 'no-targets' });
captureScreen('week-all-hidden', { url, scenario: 'all-hidden' });
captureScreen('week-unreadable', { url, scenario: 'unreadable-month' });
