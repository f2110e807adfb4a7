import type { Moment } from '@pet-clinic/contracts/india-time';

/** "Thu, 7 Jan, 10:30 am IST". The server cannot know the reader's zone, so it always names India's. */
export const indiaMomentText = (moment: Moment): string =>
  new Date(moment).toLocaleString('en-IN', {
    timeZone: 'Asia/Kolkata',
    timeZoneName: 'short',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
