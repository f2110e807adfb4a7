export { BookingScreen as default } from '@/screens/booking/booking-screen';
