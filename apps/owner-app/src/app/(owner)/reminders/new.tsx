export { NewReminderScreen as default } from '@/screens/reminders/new-reminder-screen';
