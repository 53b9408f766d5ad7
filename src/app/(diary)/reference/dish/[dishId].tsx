export { DishDetailScreen as default } from '../../../../components/guide/reference/DishDetailScreen';
