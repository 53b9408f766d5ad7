import { captureScreen } from './captureScreen';

const url = '/charts';
const height = 1300;

function selectRange(weekCount) {
  return (page, t) => page.getByRole('radio', { name: t(`charts.ranges.${weekCount}`) }).click();
}

async function selectValues(page, t) {
  await selectRange(4)(page, t);
  await page.getByRole('button', { name: new RegExp(`^${t('common.categoryNames.fruits')}:`) }).click();
  for (const column of await page.getByRole('button', { name: /4 – 10/ }).all()) {
    await column.click();
  }
}

captureScreen('charts-this-week', { url, height });
captureScreen('charts-4-weeks', { url, height, prepare: selectRange(4) });
captureScreen('charts-12-weeks', { url, height, prepare: selectRange(12) });
captureScreen('charts-selected-values', { url, height: 1500, prepare: selectValues });
captureScreen('charts-one-entry', { url, height, scenario: 'one-entry' });
captureScreen('charts-one-category', { url, height, scenario: 'one-category', prepare: selectRange(12) });
captureScreen('charts-many-categories', { url, height, scenario: 'many-categories' });
captureScreen('charts-no-targets', { url, height, scenario: 'no-targets' });
captureScreen('charts-empty', { url, scenario: 'empty' });
captureScreen('charts-empty-range', { url, scenario: 'corrupt-data' });
captureScreen('charts-unreadable', { url, scenario: 'unreadable-month' });
