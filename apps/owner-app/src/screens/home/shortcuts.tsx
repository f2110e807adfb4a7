import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RoundIcon } from '@/components/ui/round-icon';
import { Text } from '@/components/ui/text';
import { CATEGORY_TINTS } from '@/components/visits/visit-facts';
import { space } from '@/design/tokens';
import { useLargeText } from '@/hooks/use-large-text';
import { useOnline } from '@/hooks/use-online';

const BOOKINGS = [
  { word: 'bookVet', category: 'consultation' },
  { word: 'bookGrooming', category: 'grooming' },
] as const;

export function Shortcuts({ petId }: { petId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isLargeText = useLargeText();
  const forPet = petId ? { petId } : {};
  const tiles = [
    ...BOOKINGS.map(({ word, category }) => ({
      word,
      icon: category,
      tint: CATEGORY_TINTS[category],
      disabled: !isOnline,
      open: () => router.push({ pathname: '/book', params: { category, ...forPet } }),
    })),
    { word: 'shop', icon: 'shop', tint: 'success', disabled: false, open: () => router.navigate('/shop') },
    {
      word: 'records',
      icon: 'records',
      tint: 'neutral',
      disabled: false,
      open: () => router.push({ pathname: '/records', params: forPet }),
    },
  ] as const;

  return (
    <View style={styles.grid}>
      {tiles.map(({ word, icon, tint, disabled, open }) => (
        <Card
          key={word}
          label={t(`home.${word}`)}
          disabled={disabled}
          onPress={open}
          style={[styles.tile, isLargeText && styles.wideTile]}
        >
          <RoundIcon name={icon} tint={tint} size={40} />
          <Text variant="label" style={styles.label}>
            {t(`home.${word}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  wideTile: { flexBasis: '100%' },
  label: { flex: 1 },
});
