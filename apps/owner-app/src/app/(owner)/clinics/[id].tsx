export { ClinicScreen as default } from '@/screens/clinics/clinic-screen';
