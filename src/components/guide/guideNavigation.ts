import { router } from 'expo-router';

export function openFoodDetail(foodId: string): void {
  router.navigate({ pathname: '/reference/food/[foodId]', params: { foodId } });
}

export function openDishDetail(dishId: string): void {
  router.navigate({ pathname: '/reference/dish/[dishId]', params: { dishId } });
}

export function openMixedDishesQuestion(): void {
  router.navigate({ pathname: '/reference/questions', params: { questionId: 'mixed-dishes' } });
}

export function openQuestions(): void {
  router.navigate('/reference/questions');
}

export function openSources(): void {
  router.navigate('/reference/sources');
}

export function openFoodEditor(foodId: string): void {
  router.navigate({ pathname: '/foods/[foodId]', params: { foodId } });
}

export function openNewFoodEditor(params: { name: string } | { categoryId: string }): void {
  router.navigate({ pathname: '/foods/new', params });
}
