export { NewFoodScreen as default } from '../../../components/foods/NewFoodScreen';
