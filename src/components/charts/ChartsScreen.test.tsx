import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createDailyEntries, createExampleWeekEntries } from '../../../test/fakes/exampleWeek';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createEntry } from '../../../test/fakes/records';
import { serializeDiary } from '../../../test/fakes/storedDiary';
import { renderApp } from '../../../test/renderApp';
import { getButton, getTab } from '../../../test/screenActions';
import { PLOT_HEIGHT } from './chartLayout';

/** The marks of a chart are hidden from screen readers. */
const INCLUDE_MARKS = { includeHiddenElements: true };

async function renderCharts({ rangeName, ...options } = {}) {
  const app = await renderApp({ url: '/charts', entries: createExampleWeekEntries(), ...options });
  if (rangeName) {
    await app.user.press(screen.getByRole('radio', { name: rangeName }));
  }
  return app;
}

/** Returns the number of line segments that are drawn in a visible color. */
function countVisibleLineSegments() {
  return screen.container
    .queryAll(({ type, props }) => type === 'RNSVGPath' && props.strokeWidth === 2.5 && props.stroke?.payload)
    .flatMap((path) => path.props.d.match(/L/g) ?? []).length;
}

describe('servings', () => {
  it.each([
    ['This week', 'Vegetables: 1 serving'],
    ['Last 4 weeks', 'Vegetables: 2 servings'],
    ['Last 12 weeks', 'Vegetables: 3 servings'],
  ])('sums the range "%s"', async (rangeName, expectedText) => {
    const entries = ['2027-01-14', '2027-01-05', '2026-11-05'].map((date) => createEntry({ date }));
    await renderCharts({ entries, rangeName });

    expect(getButton(`${expectedText}, 100% of the total`)).toBeOnTheScreen();
  });

  it('shows the exact value of a pressed bar', async () => {
    const { user } = await renderCharts();

    await user.press(getButton(/^Proteins:/));

    expect(screen.getByText('6.5 servings, 12% of the total')).toBeOnTheScreen();
  });

  it('moves the selection with the arrows', async () => {
    const { user } = await renderCharts();
    await user.press(getButton(/^Proteins:/));

    await user.press(getButton('Previous value in Servings'));

    expect(getButton(/^Fruits:/)).toBeSelected();
  });

  it('uses Spanish names and decimals', async () => {
    await renderCharts({ locale: 'es-ES' });

    expect(getButton(/^Lácteos: 5,5 raciones/)).toBeOnTheScreen();
  });
});

describe('variety', () => {
  const entries = [
    createEntry({ foodId: 'broccoli' }),
    createEntry({ foodId: 'carrot' }),
    createEntry({ foodId: 'carrot', date: '2027-01-05' }),
    createEntry({ categoryId: 'fruits', foodId: 'apple', date: '2027-01-05' }),
  ];

  it('gives each bar a text equivalent', async () => {
    await renderCharts({ entries, rangeName: 'Last 4 weeks' });

    expect(getButton('January 4 – 10: 2 different foods. Vegetables 1, Fruits 1')).toBeOnTheScreen();
  });

  it('counts a repeated food once in the total', async () => {
    await renderCharts({ entries, rangeName: 'Last 4 weeks' });

    expect(screen.getByText('3 in 4 weeks')).toBeOnTheScreen();
  });

  it('shows the counts of the pressed bar in the legend', async () => {
    const { user } = await renderCharts({ entries, rangeName: 'Last 4 weeks' });

    await user.press(getButton(/^January 4 – 10: 2 different foods/));

    expect(screen.getByText('Vegetables 1')).toBeOnTheScreen();
  });
});

describe('targets met', () => {
  it('shows the exact value of a pressed point', async () => {
    const { user } = await renderCharts();

    await user.press(getButton(/^January 11 – 17:/));

    expect(screen.getByText('50%, 4 of 8 on target so far')).toBeOnTheScreen();
  });

  it.each([
    ['separate', ['2026-11-09', '2026-12-14'], 0],
    ['adjacent', ['2026-11-09', '2026-11-16'], 1],
    ['the first and the last', ['2026-10-26', '2027-01-11'], 0],
  ])('draws 2 points and gaps for entries in %s weeks of 12', async (_, weekStarts, expectedSegmentCount) => {
    const entries = weekStarts.flatMap((weekStart) => createDailyEntries('legumes', [4], weekStart));
    await renderCharts({ entries, rangeName: 'Last 12 weeks' });

    expect(screen.getAllByTestId('score-marker', INCLUDE_MARKS)).toHaveLength(2);
    expect(countVisibleLineSegments()).toBe(expectedSegmentCount);
    expect(screen.getAllByRole('button', { name: /: Nothing logged$/ })).toHaveLength(10);
  });
});

const VEGETABLES_COLOR = '#468C40';

/** Returns the rounded height of every view that is filled with `color`. */
function listDrawnHeights(color) {
  return screen.container
    .queryAll((view) => StyleSheet.flatten(view.props.style)?.backgroundColor === color)
    .map((view) => Math.round(StyleSheet.flatten(view.props.style).height));
}

describe('after a single + tap', () => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await user.press(getButton('Add one serving of Vegetables'));
    await user.press(getTab('Charts'));
  });

  it('draws the servings bars', () => {
    expect(getButton('Vegetables: 1 serving, 100% of the total')).toBeOnTheScreen();
    expect(screen.getByText('1 this week')).toBeOnTheScreen();
    expect(listDrawnHeights(VEGETABLES_COLOR)).toContainEqual(PLOT_HEIGHT);
  });

  it('explains how to name foods', () => {
    expect(screen.getByText('No foods named yet')).toBeOnTheScreen();
    expect(screen.getByText(/choose which food it was/)).toBeOnTheScreen();
  });
});

describe('empty and error states', () => {
  it('opens Today from the empty state', async () => {
    const { user, getPathname } = await renderCharts({ entries: [] });

    await user.press(getButton('Go to Today'));

    expect(getPathname()).toBe('/');
  });

  it('offers the shortest range that has entries', async () => {
    const { user } = await renderCharts({ entries: [createEntry({ date: '2026-11-05' })] });

    await user.press(getButton('Show the last 12 weeks'));

    expect(getButton(/^Vegetables: 1 serving/)).toBeOnTheScreen();
  });

  it('reports an empty range when all entries are in months that are not loaded', async () => {
    await renderCharts({ entries: [createEntry({ date: '2024-03-05' })] });

    expect(screen.getByText('Nothing in this range')).toBeOnTheScreen();
  });

  it('draws the charts after Retry reads a month that had failed', async () => {
    const storage = createFakeStorage(serializeDiary({ entries: [createEntry()] }));
    storage.failCalls({ method: 'getItem', key: 'gajo/entries/2027-01' });
    const { user } = await renderCharts({ services: { storage } });

    storage.clearFaults();
    await user.press(getButton('Retry'));

    expect(getButton(/^Vegetables: 1 serving/)).toBeOnTheScreen();
  });
});
