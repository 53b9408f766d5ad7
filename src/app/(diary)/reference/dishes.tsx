export { DishListScreen as default } from '../../../components/guide/reference/DishListScreen';
