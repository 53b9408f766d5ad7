export { ManageFoodsScreen as default } from '../../../components/foods/ManageFoodsScreen';
