import type { NotificationSettings } from './identity';
import { DAY_MS, epochMs, HOUR_MS, type Moment } from './india-time';
import { EARLY_NOTICE_DAYS, type Reminder } from './reminders';

// iOS keeps 64 for an app and drops the rest without a word.
const MAX_SCHEDULED_NOTIFICATIONS = 60;

// A visit's reminder is due as the visit starts, which is too late to set out.
const VISIT_LEAD_MS = 2 * HOUR_MS;

export interface NotificationTime {
  reminder: Reminder;
  isEarly: boolean;
  /** Epoch milliseconds on the clock that gave `now`. */
  at: number;
}

function timesOf(reminder: Reminder): NotificationTime[] {
  const at = epochMs(reminder.dueAt) - (reminder.visitId ? VISIT_LEAD_MS : 0);
  return [
    { reminder, isEarly: true, at: at - EARLY_NOTICE_DAYS * DAY_MS },
    { reminder, isEarly: false, at },
  ];
}

/** When to notify the owner from now on, soonest first. */
export function notificationTimes(
  reminders: Reminder[],
  settings: NotificationSettings,
  now: Moment,
): NotificationTime[] {
  return reminders
    .filter(({ done, type }) => !done && settings[type])
    .flatMap(timesOf)
    .filter(({ at, isEarly }) => at > epochMs(now) && (settings.earlyNotice || !isEarly))
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
