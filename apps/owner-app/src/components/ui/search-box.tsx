import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextBox } from './text-box';
import { space } from '@/design/tokens';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, onSubmit, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit?.()}
      autoFocus={autoFocus}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              color="muted"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.md } });
