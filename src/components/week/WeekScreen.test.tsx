import { screen } from '@testing-library/react-native';

import { createDailyEntries, createExampleWeekEntries } from '../../../test/fakes/exampleWeek';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createBuiltInCategories, createEntry, CURRENT_DATE } from '../../../test/fakes/records';
import { serializeDiary } from '../../../test/fakes/storedDiary';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { getButton } from '../../../test/screenActions';

const MINUTE_MS = 60_000;

function renderWeek(options = {}) {
  return renderApp({ url: '/week', entries: createExampleWeekEntries(), ...options });
}

describe('summary', () => {
  it('counts the categories on target and on track', async () => {
    await renderWeek();

    expect(getButton('4 of 8 on target, 2 more on track')).toBeOnTheScreen();
  });

  it('names the categories of each status after one tap', async () => {
    const { user } = await renderWeek();

    await user.press(getButton(/on target/));

    expect(screen.getByText('Behind: Legumes, Dairy')).toBeOnTheScreen();
  });

  it('compares distinct foods with the same weekdays of the week before', async () => {
    await renderWeek({
      entries: [
        createEntry({ foodId: 'broccoli' }),
        createEntry({ foodId: 'carrot' }),
        createEntry({ foodId: 'carrot', date: '2027-01-07' }),
        createEntry({ foodId: 'broccoli', date: '2027-01-08' }),
      ],
    });

    expect(screen.getByLabelText('2 different foods, 1 more than last week')).toBeOnTheScreen();
  });

  it('opens the ideas for the category furthest below expected', async () => {
    const { user } = await renderWeek();
    expect(screen.getByText('3.5 to go, 4 days left. See ideas')).toBeOnTheScreen();

    await user.press(getButton('Room for legumes'));

    expect(screen.getByRole('radio', { name: 'Variety ideas' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Legumes' })).toBeChecked();
  });

  it('opens the page that names servings without a food', async () => {
    const { user, getPathname } = await renderWeek({ entries: [createEntry({ servings: 2 })] });

    await user.press(getButton(/^2 servings/));

    expect(getPathname()).toBe('/assign-foods');
  });
});

describe('grid', () => {
  it.each([
    [
      'en-US',
      'Dairy, 5.5 of 8 so far. Behind. Monday 2 of 2, Tuesday 1 of 2, Wednesday 2 of 2, Thursday 0.5 of 2',
    ],
    ['es-ES', 'Proteínas, 6,5 de 10. A buen ritmo. lunes 2, martes 2, miércoles 1,5, jueves 1'],
  ])('gives a row a text equivalent in %s', async (locale, expectedLabel) => {
    await renderWeek({ locale });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('opens Today on the pressed day', async () => {
    const { user } = await renderWeek();

    await user.press(getButton('Tuesday, January 12'));

    expect(getButton('Vegetables, 4 of 3')).toBeOnTheScreen();
  });

  it('disables future days', async () => {
    await renderWeek();

    expect(getButton('Friday, January 15')).toBeDisabled();
  });
});

describe('selected week', () => {
  it('disables Next week in the current week', async () => {
    await renderWeek();

    expect(getButton('Next week')).toBeDisabled();
  });

  it('shows a completed week against its whole target', async () => {
    const { user } = await renderWeek({
      entries: createDailyEntries('vegetables', [3, 3, 3, 3, 3, 2, 2], '2027-01-04'),
    });

    await user.press(getButton('Previous week'));

    expect(screen.getByText('19 / 21')).toBeOnTheScreen();
  });

  it.each(['Next week', 'Back to this week'])('returns to the current week with %s', async (buttonName) => {
    const { user } = await renderWeek();
    await user.press(getButton('Previous week'));

    await user.press(getButton(buttonName));

    expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  });

  it('moves to the new week at midnight on Sunday', async () => {
    const { clock } = await renderWeek({ services: { clock: createFakeClock('2027-01-17T23:59:00Z') } });

    clock.setTime('2027-01-18T00:00:00Z');
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('January 18 – 24')).toBeOnTheScreen();
  });

  it('keeps a past week at midnight on Sunday', async () => {
    const { user, clock } = await renderWeek({
      services: { clock: createFakeClock('2027-01-17T23:59:00Z') },
    });
    await user.press(getButton('Previous week'));

    clock.setTime('2027-01-18T00:00:00Z');
    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'January 4 – 10' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares a plain-text summary', async () => {
    const { user, services } = await renderWeek();

    await user.press(getButton('Share this week'));

    expect(services.sharedTexts[0].split('\n')).toEqual([
      'My week in Gajo, January 11 – 17',
      '4 of 8 on target, 2 more on track',
      '0 different foods',
      '',
      'Vegetables: 12 / 12 so far',
      'Fruits: 8 / 8 so far',
      'Proteins: 6.5 / 10',
      'Carbohydrates: 13 / 12 so far',
      'Legumes: 0.5 / 4',
      'Healthy fats: 8 / 8 so far',
      'Nuts & seeds: 2 / 3',
      'Dairy: 5.5 / 8 so far',
    ]);
  });

  it('shows an error when sharing fails', async () => {
    const { user } = await renderWeek({
      services: { shareText: () => Promise.reject(new Error('injected failure')) },
    });

    await user.press(getButton('Share this week'));

    expect(screen.getByText('Sharing could not be opened. Try again.')).toBeOnTheScreen();
  });
});

describe('empty and error states', () => {
  it('shows rows but no score for a week without entries', async () => {
    await renderWeek({ entries: [] });

    expect(screen.getByText('Nothing logged this week')).toBeOnTheScreen();
    expect(screen.getByText('Vegetables')).toBeOnTheScreen();
    expect(screen.queryByText('on target')).not.toBeOnTheScreen();
  });

  it('does not score a week that ended before onboarding', async () => {
    const { user } = await renderWeek({
      categories: createBuiltInCategories({}, CURRENT_DATE),
      entries: [createEntry({ date: '2027-01-05' })],
    });

    await user.press(getButton('Previous week'));

    expect(screen.getByText('Before your targets began')).toBeOnTheScreen();
  });

  it('opens category management when every category is hidden', async () => {
    const categories = createBuiltInCategories();
    const hiddenFieldsById = Object.fromEntries(categories.map(({ id }) => [id, { active: false }]));
    const { user, getPathname } = await renderWeek({
      categories: createBuiltInCategories(hiddenFieldsById),
      entries: [],
    });

    await user.press(getButton('Manage categories'));

    expect(getPathname()).toBe('/categories');
  });

  it('retries a failed read of the month that holds the week before', async () => {
    const storage = createFakeStorage(serializeDiary({ entries: [createEntry({ date: '2027-01-26' })] }));
    storage.failCalls({ method: 'getItem', key: 'gajo/entries/2027-01' });
    const { user } = await renderWeek({
      services: { storage, clock: createFakeClock('2027-02-02T12:00:00Z') },
    });

    storage.clearFaults();
    await user.press(getButton('Retry'));

    expect(screen.getByText('Nothing logged this week')).toBeOnTheScreen();
  });
});

it('says how many weekly targets are left out of the install week', async () => {
  const { user } = await renderApp({
    url: '/week',
    categories: createBuiltInCategories({}, '2027-01-08'),
    entries: [createEntry({ date: '2027-01-08' })],
  });

  await user.press(getButton('Previous week'));

  expect(screen.getByText('3 more began midweek')).toBeOnTheScreen();
});
