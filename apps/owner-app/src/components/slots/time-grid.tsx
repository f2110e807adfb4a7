import type { Slot } from '@pet-clinic/contracts/availability';
import { epochMs, indiaClock } from '@pet-clinic/contracts/india-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TimeChip } from './time-chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MAX_CONTENT_WIDTH, space } from '@/design/tokens';
import { withZone } from '@/i18n/time-text';

const CELL_WIDTH = 86;
const PARTS_OF_DAY = [
  { part: 'morning', from: '00:00', until: '12:00' },
  { part: 'afternoon', from: '12:00', until: '17:00' },
  { part: 'evening', from: '17:00', until: '24:00' },
] as const;

interface Props {
  slots: Slot[];
  chosenStart: string | undefined;
  onChoose: (start: string) => void;
}

/** Taken times keep their place, so that a refresh never moves a time under the owner's thumb. */
export function TimeGrid({ slots, chosenStart, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    1,
    Math.floor((Math.min(width, MAX_CONTENT_WIDTH) - space.xl) / (CELL_WIDTH * fontScale)),
  );

  return (
    <>
      {PARTS_OF_DAY.map(({ part, from, until }) => {
        const times = slots.filter(({ start }) => indiaClock(start) >= from && indiaClock(start) < until);
        if (times.length === 0) return null;
        return (
          <View key={part} style={styles.part}>
            <View style={styles.heading}>
              <Icon name={part} />
              <Text variant="strong" heading={2}>
                {withZone(t(`booking.time.${part}`))}
              </Text>
            </View>
            <View style={styles.grid}>
              {times.map((slot) => (
                <View
                  key={slot.start}
                  style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
                >
                  <TimeChip
                    slot={slot}
                    selected={epochMs(slot.start) === epochMs(chosenStart ?? 0)}
                    onPress={() => onChoose(slot.start)}
                  />
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { flexDirection: 'row', padding: space.xs },
});
