import type { Plan } from '@pet-clinic/contracts/membership';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Benefits } from './benefits';
import { Card } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';

interface Props {
  plan: Plan;
  selected: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={[styles.card, selected && styles.selected]}>
      <OptionRow
        title={plan.name}
        subtitle={t('membership.price', { price: rupeeText(plan.pricePaise), count: plan.durationDays })}
        selected={selected}
        onPress={onPress}
      />
      <Benefits discounts={plan.discounts} tint="primary" />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.xs, paddingTop: space.sm },
  selected: { borderColor: colors.primary },
}));
