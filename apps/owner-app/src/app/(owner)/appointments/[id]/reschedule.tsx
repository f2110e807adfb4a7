export { RescheduleScreen as default } from '@/screens/visits/reschedule-screen';
