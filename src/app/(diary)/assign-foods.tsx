export { UnnamedEntriesScreen as default } from '../../components/entries/UnnamedEntriesScreen';
