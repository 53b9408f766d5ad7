export { EditFoodScreen as default } from '../../../components/foods/EditFoodScreen';
