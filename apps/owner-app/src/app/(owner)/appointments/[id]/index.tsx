export { VisitScreen as default } from '@/screens/visits/visit-screen';
