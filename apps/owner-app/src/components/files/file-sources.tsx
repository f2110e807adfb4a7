import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionNotice } from '@/components/foundation/permission-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { space } from '@/design/tokens';
import type { FileSource } from '@/device/local-file';
import { type FileChoiceRules, useFileChoice } from '@/hooks/use-file-choice';
import type { ReadyFile } from '@/services/uploads';

const ICONS = { camera: 'camera', gallery: 'gallery', files: 'attach' } as const;

interface Props extends FileChoiceRules {
  sources: readonly FileSource[];
  onChosen: (files: ReadyFile[]) => void;
}

/** A button for each source, and what came in the way of the last choice. */
export function FileSources({ sources, onChosen, ...rules }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, data: choice, variables: lastSource, isPending, isError } = useFileChoice(rules);
  const denied = lastSource === 'camera' ? 'camera' : 'gallery';
  return (
    <View style={styles.block}>
      <View style={styles.buttons}>
        {sources.map((source) => (
          <Button
            key={source}
            compact
            variant="tonal"
            icon={ICONS[source]}
            label={t(`records.files.source.${source}`)}
            busy={isPending && source === lastSource}
            disabled={isPending || rules.room === 0}
            style={styles.button}
            onPress={() => mutate(source, { onSuccess: ({ ready }) => onChosen(ready) })}
          />
        ))}
      </View>
      {choice?.isDenied && (
        <PermissionNotice
          icon={denied}
          title={t(`records.files.denied.${denied}.title`)}
          message={t(`records.files.denied.${denied}.message`)}
        />
      )}
      {isError && <Notice tint="danger" message={t('records.files.cannotOpen')} />}
      {choice?.refused.map(({ name, problem }, index) => (
        <Notice key={index} tint="danger" title={name} message={problem} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
