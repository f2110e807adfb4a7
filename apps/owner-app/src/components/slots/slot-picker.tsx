import type { DaysQuery } from '@pet-clinic/contracts/availability';
import type { ServiceCategory } from '@pet-clinic/contracts/clinics';
import { epochMs, indiaDate, shiftDate } from '@pet-clinic/contracts/india-time';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayStrip } from './day-strip';
import { TimeGrid } from './time-grid';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { ScrollBody } from '@/components/foundation/scroll-body';
import { useNow } from '@/hooks/use-now';
import { dayText } from '@/i18n/time-text';
import { refreshQueries } from '@/services/api/query-client';
import { AVAILABILITY_KEY, daysQuery, knownEarliestStart, slotsQuery } from '@/services/availability';

interface Props extends DaysQuery {
  category: ServiceCategory;
  chosenStart: string | undefined;
  /** Opens on this day instead of the first with room. */
  openOn?: string;
  onChoose: (start: string) => void;
}

/** The days and times of one clinic, for booking and for rescheduling. Use it in `<Screen scroll={false}>`. */
export function SlotPicker({ category, chosenStart, openOn, onChoose, ...diary }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  // Subscribing again on focus reloads, and a screen out of view does not poll.
  const subscribed = useIsFocused();
  const days = useQuery({ ...daysQuery(diary), subscribed });
  const firstFree = days.data?.find((day) => day.free > 0)?.date;

  // The clinic list has usually named the first free day already, so its times need not wait for the strip.
  const [chosenDate, setDate] = useState(() => {
    const start = chosenStart ?? openOn ?? knownEarliestStart(diary);
    return start && indiaDate(start);
  });
  const isListed = days.data?.some((day) => day.date === chosenDate) ?? true;
  const date = isListed ? chosenDate : (firstFree ?? days.data?.[0]?.date);
  // Kept once shown, so that a day which fills up is not swapped for the next unnoticed.
  if (date !== chosenDate) setDate(date);

  // Until a day is known, the two likeliest load alongside the strip.
  const today = indiaDate(now);
  useQueries({
    queries: (date ? [] : [today, shiftDate(today, 1)]).map((day) =>
      slotsQuery({ ...diary, category, date: day }),
    ),
  });
  const slots = useQuery({
    ...slotsQuery({ ...diary, category, date: date ?? '' }),
    enabled: date !== undefined,
    subscribed,
  });

  if (!days.data || !date)
    return (
      <ScrollBody>
        <QueryFallback query={days} />
      </ScrollBody>
    );

  const ahead = slots.data?.filter((slot) => epochMs(slot.start) > now);
  const nextFree =
    days.data.find((day) => day.free > 0 && day.date > date)?.date ??
    (firstFree === date ? undefined : firstFree);
  return (
    <>
      <DayStrip days={days.data} date={date} onChoose={setDate} />
      <ScrollBody onRefresh={() => refreshQueries(AVAILABILITY_KEY)}>
        {!ahead && <QueryFallback query={slots} />}
        {ahead?.some((slot) => slot.available) && (
          <TimeGrid slots={ahead} chosenStart={chosenStart} onChoose={onChoose} />
        )}
        {ahead?.every((slot) => !slot.available) && (
          <Placeholder
            icon="calendarClosed"
            tint="neutral"
            title={t(
              days.data.find((day) => day.date === date)?.closed
                ? 'booking.time.closedDay'
                : 'booking.time.fullDay',
            )}
            message={t(nextFree ? 'booking.time.tryAnotherDay' : 'booking.time.tryAnotherClinic')}
            action={
              nextFree
                ? {
                    label: t('booking.time.goToDay', { day: dayText(nextFree) }),
                    onPress: () => setDate(nextFree),
                  }
                : undefined
            }
          />
        )}
      </ScrollBody>
    </>
  );
}
