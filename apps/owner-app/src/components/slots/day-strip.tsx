import type { DayRoom } from '@pet-clinic/contracts/availability';
import { indiaDate } from '@pet-clinic/contracts/india-time';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { toggleState } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/design/theme';
import { corner, MAX_CONTENT_WIDTH, space } from '@/design/tokens';
import { useNow } from '@/hooks/use-now';
import { dayText, patternedDate } from '@/i18n/time-text';

const DAY_WIDTH = 58;

interface Props {
  days: DayRoom[];
  date: string;
  onChoose: (date: string) => void;
}

export function DayStrip({ days, date, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = indiaDate(useNow());
  const screen = useWindowDimensions();
  const width = DAY_WIDTH * Math.max(1, screen.fontScale);
  const strip = useRef<ScrollView>(null);
  const middle = space.lg + days.findIndex((day) => day.date === date) * (width + space.sm) + width / 2;
  const offset = Math.max(0, middle - Math.min(screen.width, MAX_CONTENT_WIDTH) / 2);

  useEffect(() => {
    strip.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => strip.current?.scrollTo({ x: offset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => {
        const isChosen = day.date === date;
        const noRoom =
          day.free === 0 ? t(day.closed ? 'booking.time.closed' : 'booking.time.full') : undefined;
        const quietInk = isChosen ? 'onButton' : 'muted';
        return (
          <Touchable
            key={day.date}
            label={`${dayText(day.date)}, ${noRoom ?? t('booking.time.free', { count: day.free })}`}
            onPress={() => onChoose(day.date)}
            style={[styles.day, { width }, noRoom !== undefined && styles.noRoom, isChosen && styles.chosen]}
            {...toggleState(isChosen)}
          >
            <Text variant="caption" color={quietInk}>
              {day.date === today ? t('common.today') : patternedDate(day.date, 'EEE')}
            </Text>
            <Text variant="title" color={isChosen || noRoom ? quietInk : 'ink'}>
              {patternedDate(day.date, 'd')}
            </Text>
            <Text variant="caption" color={noRoom && !day.closed && !isChosen ? 'danger' : quietInk}>
              {noRoom ?? patternedDate(day.date, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  days: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  day: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  noRoom: { borderColor: colors.neutralTint, backgroundColor: colors.neutralTint },
  chosen: { borderColor: colors.button, backgroundColor: colors.button },
}));
