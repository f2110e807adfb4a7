import type { Variant } from '@pet-clinic/contracts/catalogue';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';

interface Props {
  variant: Variant;
  /** Larger, and with the MRP and the saving spelt out. */
  inFull?: boolean;
}

export function VariantPrice({ variant: { pricePaise, mrpPaise }, inFull }: Props): ReactElement {
  const { t } = useTranslation();
  const isReduced = pricePaise < mrpPaise;
  const percent = Math.floor(((mrpPaise - pricePaise) * 100) / mrpPaise);
  return (
    <View style={styles.row}>
      <Text variant={inFull ? 'headline' : 'strong'}>{rupeeText(pricePaise)}</Text>
      {(isReduced || inFull) && (
        <Text variant="small" color="muted" style={isReduced && styles.struck}>
          {inFull ? t('shop.mrp', { price: rupeeText(mrpPaise) }) : rupeeText(mrpPaise)}
        </Text>
      )}
      {inFull && percent > 0 && (
        <View>
          <Badge tint="success" label={t('shop.percentOff', { percent })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
