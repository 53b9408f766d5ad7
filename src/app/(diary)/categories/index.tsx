export { ManageCategoriesScreen as default } from '../../../components/categories/ManageCategoriesScreen';
