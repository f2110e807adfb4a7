import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PetsPicture } from './pets-picture';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export function FirstPetCard({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <PetsPicture />
      <View>
        <Text variant="title" heading={2}>
          {t('pets.first.title')}
        </Text>
        <Text variant="small" color="muted">
          {t('pets.first.message')}
        </Text>
      </View>
      <Button icon="add" label={t('pets.add')} needsNetwork onPress={onAdd} />
    </Card>
  );
}
