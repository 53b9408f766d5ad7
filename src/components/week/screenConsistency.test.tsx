import { screen, within } from '@testing-library/react-native';

import { createDailyEntries } from '../../../test/fakes/exampleWeek';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createBuiltInCategories, createEntry } from '../../../test/fakes/records';
import { renderApp } from '../../../test/renderApp';
import { getButton } from '../../../test/screenActions';
import { updateTargetHistory } from '../../domain/targets';
import { BUILT_IN_CATEGORY_IDS } from '../../domain/types';

describe('3 a day met since January 1, and the target raised to 5 on Wednesday February 10', () => {
  function renderRaisedTarget(url) {
    const [vegetables, ...otherCategories] = createBuiltInCategories({}, '2027-01-01');
    return renderApp({
      url,
      categories: [updateTargetHistory({ ...vegetables, target: 5 }, '2027-02-10'), ...otherCategories],
      entries: createDailyEntries('vegetables', Array(41).fill(3), '2027-01-01'),
      services: { clock: createFakeClock('2027-02-10T12:00:00Z') },
    });
  }

  it('keeps the target of February 8 and 9 on Week', async () => {
    await renderRaisedTarget('/week');

    expect(
      screen.getByLabelText(/9 of 11 so far.*Monday 3 of 3, Tuesday 3 of 3, Wednesday 3 of 5$/),
    ).toBeOnTheScreen();
  });

  it('keeps the last week of January met on Week', async () => {
    const { user } = await renderRaisedTarget('/week');

    await user.press(getButton('Previous week'));
    await user.press(getButton('Previous week'));

    expect(screen.getByLabelText(/^Vegetables, 21 of 21\. On target/)).toBeOnTheScreen();
  });

  it('keeps the target met in all six completed weeks on Charts', async () => {
    const { user } = await renderRaisedTarget('/charts');

    await user.press(screen.getByRole('radio', { name: 'Last 12 weeks' }));

    expect(screen.getAllByRole('button', { name: /%, 1 of \d on target$/ })).toHaveLength(6);
  });
});

describe('2 Fruits on each of 2026-12-31 and 2027-01-01, with a weekly target of 14', () => {
  function renderYearBoundary(url) {
    return renderApp({
      url,
      categories: createBuiltInCategories({ fruits: { period: 'weekly', target: 14 } }),
      entries: createDailyEntries('fruits', [2, 2], '2026-12-31'),
      services: { clock: createFakeClock('2027-01-02T12:00:00Z') },
    });
  }

  it('shows 4 / 14 on Week', async () => {
    await renderYearBoundary('/week');

    expect(within(screen.getByLabelText(/^Fruits,/)).getByText('4 / 14')).toBeOnTheScreen();
  });

  it('draws one point on Charts', async () => {
    await renderYearBoundary('/charts');

    expect(screen.getAllByTestId('score-marker', { includeHiddenElements: true })).toHaveLength(1);
  });
});

describe('an entry on Sunday January 17 on an en-US phone', () => {
  function renderSunday(url) {
    return renderApp({
      url,
      locale: 'en-US',
      entries: [
        createEntry({ categoryId: 'legumes', date: '2027-01-11' }),
        createEntry({ categoryId: 'legumes', date: '2027-01-17', servings: 2 }),
      ],
      services: { clock: createFakeClock('2027-01-17T12:00:00Z') },
    });
  }

  it("counts with Monday's entry on Today", async () => {
    await renderSunday('/');

    expect(getButton(/^Legumes, 3 of 4 this week/)).toBeOnTheScreen();
  });

  it('is in January 11 – 17 on Week', async () => {
    await renderSunday('/week');

    expect(screen.getByText('January 11 – 17')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Legumes, 3 of 4.*Sunday 2$/)).toBeOnTheScreen();
  });

  it('is in January 11 – 17 on Charts', async () => {
    await renderSunday('/charts');

    expect(getButton(/^January 11 – 17: 0%/)).toBeOnTheScreen();
    expect(getButton(/^Legumes: 3 servings/)).toBeOnTheScreen();
  });
});

describe.each([
  ['/week', 'Vegetables, 2 servings. Monday 0, Tuesday 0, Wednesday 0, Thursday 2'],
  ['/charts', 'Vegetables: 2 servings, 100% of the total'],
])('every target 0 and 2 servings logged, on %s', (url, expectedLabel) => {
  beforeEach(async () => {
    const fieldsById = Object.fromEntries(BUILT_IN_CATEGORY_IDS.map((id) => [id, { target: 0 }]));
    await renderApp({
      url,
      categories: createBuiltInCategories(fieldsById),
      entries: [createEntry({ servings: 2 })],
    });
  });

  it('shows the count and "No targets set"', () => {
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText('No targets set')).toBeOnTheScreen();
  });

  it('shows no NaN', () => {
    expect(screen.queryAllByText(/NaN/, { includeHiddenElements: true })).toEqual([]);
  });
});
