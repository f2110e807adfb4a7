export { ReminderScreen as default } from '@/screens/reminders/reminder-screen';
