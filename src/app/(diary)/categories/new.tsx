export { CategoryEditor as default } from '../../../components/categories/CategoryEditor';
