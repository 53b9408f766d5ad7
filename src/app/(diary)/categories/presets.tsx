export { PresetsScreen as default } from '../../../components/categories/PresetsScreen';
