export { QuestionsScreen as default } from '../../../components/guide/reference/QuestionsScreen';
