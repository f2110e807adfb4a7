export { NotificationsScreen as default } from '@/screens/reminders/notifications-screen';
