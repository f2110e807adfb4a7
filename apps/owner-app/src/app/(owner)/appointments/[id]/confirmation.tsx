export { OutcomeScreen as default } from '@/screens/booking/outcome-screen';
