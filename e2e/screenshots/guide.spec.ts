import { captureScreen } from './captureScreen';

function searchFor(query) {
  return (page) => page.getByRole('searchbox').fill(query);
}

function pressButton(labelKey) {
  return (page, t) => page.getByRole('button', { name: t(labelKey) }).click();
}

captureScreen('guide-servings', { url: '/guide' });
captureScreen('guide-servings-logged', {
  url: '/guide?categoryId=legumes',
  prepare: (page, t) =>
    page
      .getByRole('button', { name: t('common.addOneServing', { name: '' }) })
      .first()
      .click(),
});
captureScreen('guide-hidden-category', {
  url: '/guide?categoryId=water',
  height: 1300,
  prepare: pressButton('guide.category.frequency'),
});
captureScreen('guide-custom-category', { url: '/guide?categoryId=custom-0', scenario: 'many-categories' });
captureScreen('guide-unreadable-month', { url: '/guide', scenario: 'unreadable-month' });

captureScreen('guide-ideas', { url: '/guide?view=ideas' });
captureScreen('guide-ideas-foods', {
  url: '/guide?view=ideas',
  prepare: pressButton('guide.variety.showFoods'),
});
captureScreen('guide-ideas-category', { url: '/guide?view=ideas&categoryId=legumes' });
captureScreen('guide-ideas-empty', { url: '/guide?view=ideas', scenario: 'empty' });
captureScreen('guide-ideas-custom-category', {
  url: '/guide?view=ideas&categoryId=custom-0',
  scenario: 'many-categories',
});
captureScreen('guide-ideas-unreadable-month', { url: '/guide?view=ideas', scenario: 'unreadable-month' });

captureScreen('guide-search', { url: '/guide', prepare: searchFor('tomat') });
captureScreen('guide-search-question', { url: '/guide', prepare: searchFor('cerveza') });
captureScreen('guide-search-no-results', { url: '/guide', prepare: searchFor('zzyzx') });

captureScreen('guide-food', { url: '/reference/food/lentils', prepare: pressButton('guide.food.log') });
captureScreen('guide-food-caution', { url: '/reference/food/salmon' });
captureScreen('guide-food-missing', { url: '/reference/food/unknown' });
captureScreen('guide-dish', { url: '/reference/dish/pizza' });
captureScreen('guide-dishes', { url: '/reference/dishes' });
captureScreen('guide-questions', { url: '/reference/questions?questionId=mixed-dishes' });
captureScreen('guide-sources', { url: '/reference/sources' });
captureScreen('guide-food-hidden', {
  url: '/reference/food/lentils',
  prepare: async (page, t) => {
    await pressButton('guide.food.edit')(page, t);
    await pressButton('foods.editor.hide')(page, t);
  },
});
