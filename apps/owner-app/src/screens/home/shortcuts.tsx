import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RoundIcon } from '@/components/ui/round-icon';
import { Text } from '@/components/ui/text';
import { CATEGORY_TINTS } from '@/components/visits/visit-facts';
import { space } from '@/design/tokens';
import { useOnline } from '@/hooks/use-online';

const BOOKINGS = [
  { word: 'bookVet', category: 'consultation' },
  { word: 'bookGrooming', category: 'grooming' },
] as const;

export function Shortcuts({ petId }: { petId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const forPet = petId ? { petId } : {};

  return (
    <View style={styles.grid}>
      {BOOKINGS.map(({ word, category }) => (
        <Card
          key={word}
          label={t(`home.${word}`)}
          disabled={!isOnline}
          onPress={() => router.push({ pathname: '/book', params: { category, ...forPet } })}
          style={styles.tile}
        >
          <RoundIcon name={category} tint={CATEGORY_TINTS[category]} size={48} />
          <View>
            <Text variant="strong">{t(`home.${word}`)}</Text>
            <Text variant="small" color="muted">
              {t(`home.${word}Hint`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
