import type { Slot } from '@pet-clinic/contracts/availability';
import { indiaClock } from '@pet-clinic/contracts/india-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleState } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';
import { clockText, timeText } from '@/i18n/time-text';

interface Props {
  slot: Slot;
  selected: boolean;
  onPress: () => void;
}

export function TimeChip({ slot, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isChosen = selected && slot.available;
  const note = slot.seatsLeft === 1 && slot.capacity > 1 ? t('booking.time.lastSeat') : undefined;
  return (
    <Touchable
      label={[timeText(slot.start), note].filter(Boolean).join(', ')}
      disabled={!slot.available}
      onPress={onPress}
      style={[styles.chip, !slot.available && styles.taken, isChosen && styles.chosen]}
      {...toggleState(isChosen)}
    >
      <Text variant="label" color={isChosen ? 'onButton' : 'ink'} style={!slot.available && styles.struck}>
        {clockText(indiaClock(slot.start))}
      </Text>
      {note ? (
        <Text variant="caption" color={isChosen ? 'onButton' : 'warning'}>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  taken: { borderColor: colors.neutralTint, backgroundColor: colors.neutralTint },
  struck: { textDecorationLine: 'line-through' },
  chosen: { borderColor: colors.button, backgroundColor: colors.button },
}));
