export { EraseScreen as default } from '../../components/settings/EraseScreen';
