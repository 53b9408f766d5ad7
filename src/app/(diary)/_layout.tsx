export { DiaryLayout as default } from '../../components/navigation/DiaryLayout';

export const unstable_settings = { anchor: '(tabs)' };
