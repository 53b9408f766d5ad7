export { DayEntriesScreen as default } from '../../../components/entries/DayEntriesScreen';
