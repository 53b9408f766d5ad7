import { screen, within } from '@testing-library/react-native';

import { getButton, renderGuideSearch } from '../../../test/screenActions';

const getRadio = (name: string) => screen.getByRole('radio', { name });
const getFirstResult = () => within(screen.getByTestId('guide-list')).getAllByRole('button')[0];

describe('search', () => {
  it.each([
    ['platano', 'Banana'],
    ['PLÁTANO', 'Banana'],
    ['pina', 'Pineapple'],
    ['brocoli', 'Broccoli'],
    ['tomatoes', 'Tomato'],
    ['garbanzo', 'Chickpeas'],
    ['courgette', 'Zucchini'],
    ['brocolli', 'Broccoli'],
  ])('shows first for %s the food %s', async (query, expectedName) => {
    await renderGuideSearch(query, { url: '/guide?view=ideas&categoryId=dairy' });
    expect(getFirstResult()).toHaveAccessibleName(expectedName);
  });

  it('shows the answer when a question is the best match', async () => {
    await renderGuideSearch('cerveza', { locale: 'es-ES' });
    expect(getFirstResult()).toHaveAccessibleName(/cerveza/);
    expect(getFirstResult()).toBeExpanded();
  });

  it('selects a category from its result', async () => {
    const { user } = await renderGuideSearch('dairy');
    await user.press(getButton('Dairy'));
    expect(getRadio('Dairy')).toBeChecked();
  });

  it('omits a hidden food', async () => {
    await renderGuideSearch('black beans', { builtInOverrides: { 'black-beans': { archived: true } } });
    expect(screen.queryByRole('button', { name: 'Black beans' })).toBeNull();
  });

  it.each(['(', '*', '🥦'])('shows the no-results state for %s', async (query) => {
    await renderGuideSearch(query);
    expect(screen.getByText(`Nothing for “${query}”`)).toBeOnTheScreen();
    expect(getButton('Add a food')).toBeOnTheScreen();
  });

  it('opens the food editor with the query as the name', async () => {
    const { user } = await renderGuideSearch('Zzyzx & co');
    await user.press(getButton('Add a food'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zzyzx & co');
  });

  it('opens the answer on mixed dishes from the no-results state', async () => {
    const { user } = await renderGuideSearch('zzyzx');
    await user.press(getButton('How to log a mixed dish'));
    expect(getButton(/^How do I log a stew/)).toBeExpanded();
  });
});
