export { RecordScreen as default } from '@/screens/records/record-screen';
