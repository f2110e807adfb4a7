import type { ServiceItem } from '@pet-clinic/contracts/clinics';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';

interface Props {
  service: ServiceItem;
  suitable: boolean;
  chosen: boolean;
  onPress: () => void;
}

export function ServiceOption({ service, suitable, chosen, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const price = service.pricePaise === 0 ? t('common.free') : rupeeText(service.pricePaise);
  const length = t('common.minutes', { count: service.durationMin });
  const [species, otherSpecies] = service.species;
  const limit = species && !otherSpecies ? t(`booking.service.only.${species}`) : undefined;

  return (
    <Card
      label={[service.name, price, length, limit].filter(Boolean).join(', ')}
      disabled={!suitable}
      onPress={onPress}
      style={[styles.card, suitable ? chosen && styles.chosen : styles.unsuitable]}
    >
      <View style={styles.row}>
        <Text variant="strong" color={suitable ? 'ink' : 'muted'} style={styles.fill}>
          {service.name}
        </Text>
        <Text variant="strong" color={suitable ? 'primary' : 'muted'}>
          {price}
        </Text>
      </View>
      {service.description ? (
        <Text variant="small" color="muted">
          {service.description}
        </Text>
      ) : null}
      <View style={[styles.row, styles.foot]}>
        <Badge icon="clock" label={length} />
        {limit ? <Badge icon="paw" label={limit} tint={suitable ? 'neutral' : 'warning'} /> : null}
        <View style={styles.fill} />
        {suitable && (
          <Icon name={chosen ? 'checkCircle' : 'chevronRight'} color={chosen ? 'primary' : 'muted'} />
        )}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs },
  chosen: { borderColor: colors.primary },
  // Flat instead of dimmed, so that the reason stays readable.
  unsuitable: { opacity: 1, backgroundColor: colors.page, boxShadow: 'none' },
  row: { flexDirection: 'row', gap: space.sm },
  foot: { flexWrap: 'wrap', alignItems: 'center', marginTop: space.xs },
  fill: { flex: 1 },
}));
