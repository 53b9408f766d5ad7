export { FoodDetailScreen as default } from '../../../../components/guide/reference/FoodDetailScreen';
