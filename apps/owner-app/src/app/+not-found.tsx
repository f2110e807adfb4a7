export { UnknownPageScreen as default } from '@/screens/not-found-screen';
