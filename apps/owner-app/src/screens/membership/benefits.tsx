import type { Discounts } from '@pet-clinic/contracts/membership';
import { DISCOUNT_CATEGORIES } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { space, type Tint } from '@/design/tokens';

export function Benefits({ discounts, tint }: { discounts: Discounts; tint: Tint }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {DISCOUNT_CATEGORIES.filter((category) => discounts[category]).map((category) => (
        <Badge
          key={category}
          tint={tint}
          label={t('membership.benefit', {
            percent: String(discounts[category]),
            category: t(`membership.category.${category}`),
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
