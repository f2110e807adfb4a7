export { FinderScreen as default } from '@/screens/clinics/finder-screen';
