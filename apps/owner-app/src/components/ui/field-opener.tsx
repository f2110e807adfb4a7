import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import type { GlyphName } from '@/design/icons';

interface Props {
  label: string;
  text: string | undefined;
  icon: GlyphName;
  onPress: () => void;
}

/** Shows a field's value and opens the system control that changes it. */
export function FieldOpener({ label, text, icon, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable label={label} aria-valuetext={text} onPress={onPress} style={styles.opener}>
      <Text color={text ? 'ink' : 'muted'} style={styles.value}>
        {text ?? t('common.choose')}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
