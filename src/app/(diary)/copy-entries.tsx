export { CopyEntriesSheet as default } from '../../components/entries/CopyEntriesSheet';
