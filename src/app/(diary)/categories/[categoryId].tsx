export { EditCategoryScreen as default } from '../../../components/categories/EditCategoryScreen';
