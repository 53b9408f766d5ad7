export { LogSheet as default } from '../../components/entries/LogSheet';
