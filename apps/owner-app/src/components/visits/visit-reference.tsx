import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';

interface Props {
  reference: string;
  centered?: boolean;
}

export function VisitReference({ reference, centered }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="small" color="muted" centered={centered}>
        {t('visits.reference')}
      </Text>
      <Text selectable variant="headline" centered={centered} style={styles.reference}>
        {reference}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ reference: { letterSpacing: 2 } });
