import type { Clinic, OpeningPeriod } from '@pet-clinic/contracts/clinics';
import { closureOn } from '@pet-clinic/contracts/hours';
import { indiaDate, shiftDate, weekdayOf, WEEKDAYS } from '@pet-clinic/contracts/india-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';
import { clockText, nearDayText, patternedDate, withZone } from '@/i18n/time-text';

/** The seven days from today, and the closures to come. */
export function WeekHours({ clinic, now }: { clinic: Clinic; now: number }): ReactElement {
  const { t } = useTranslation();
  const today = indiaDate(now);
  const closures = clinic.closures
    .filter(({ date }) => date >= today)
    .sort((one, other) => one.date.localeCompare(other.date));
  const periodText = ({ opens, closes }: OpeningPeriod): string =>
    withZone(
      t('clinics.detail.period', {
        opens: clockText(opens, { short: true }),
        closes: clockText(closes, { short: true }),
      }),
    );

  return (
    <>
      <SectionTitle title={t('clinics.detail.hours')} />
      <Card>
        {WEEKDAYS.map((_, offset) => {
          const date = shiftDate(today, offset);
          const day = patternedDate(date, 'EEEE');
          const periods = closureOn(clinic, date) ? [] : (clinic.hours[weekdayOf(date)] ?? []);
          const look =
            date === today
              ? ({ variant: 'label', color: 'primary' } as const)
              : ({ variant: 'small' } as const);
          return (
            <View key={date} style={styles.day}>
              <Text {...look}>{date === today ? t('clinics.detail.today', { day }) : day}</Text>
              <Text {...look} style={styles.periods}>
                {periods.map(periodText).join('\n') || t('clinics.status.closed')}
              </Text>
            </View>
          );
        })}
      </Card>
      {closures.length > 0 && (
        <>
          <SectionTitle title={t('clinics.detail.closures')} />
          <Card rows>
            {closures.map(({ date, reason }) => (
              <ListRow
                key={date}
                icon="calendarClosed"
                tint="warning"
                title={nearDayText(date, now)}
                subtitle={reason}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  periods: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
