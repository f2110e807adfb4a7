export { NewRecordScreen as default } from '@/screens/records/new-record-screen';
