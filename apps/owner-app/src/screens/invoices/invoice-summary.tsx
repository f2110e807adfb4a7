import type { Invoice } from '@pet-clinic/contracts/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { issueDateText, SOURCE_ICONS, STATUS_TINTS } from './invoice-facts';
import { Badge } from '@/components/ui/badge';
import { RoundIcon } from '@/components/ui/round-icon';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';

/** Source, date and status, with the amount where no total follows. */
export function InvoiceSummary({ invoice, amount }: { invoice: Invoice; amount?: string }): ReactElement {
  const { t } = useTranslation();
  const { sourceType, status } = invoice;
  return (
    <View style={styles.row}>
      <RoundIcon name={SOURCE_ICONS[sourceType]} size={40} />
      <View style={styles.words}>
        <Text variant="strong">{t(`invoices.source.${sourceType}`)}</Text>
        <Text variant="small" color="muted">
          {issueDateText(invoice)}
        </Text>
      </View>
      <View style={styles.money}>
        {amount ? <Text variant="strong">{amount}</Text> : null}
        <View>
          <Badge tint={STATUS_TINTS[status]} label={t(`invoices.status.${status}`)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1 },
  money: { marginLeft: 'auto', alignItems: 'flex-end', gap: space.xs },
});
