export { EditRecordScreen as default } from '@/screens/records/edit-record-screen';
