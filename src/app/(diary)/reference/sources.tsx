export { SourcesScreen as default } from '../../../components/guide/reference/SourcesScreen';
