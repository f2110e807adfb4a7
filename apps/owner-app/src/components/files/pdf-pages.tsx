import { isRunningInExpoGo } from 'expo';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import type { PdfProps } from 'react-native-pdf';

import type { PdfPagesProps } from './pdf-pages-props';
import { themedStyles } from '@/design/theme';

/** Expo Go lacks this native module, and Metro reports a failed import as fatal even inside a `try`. */
function loadReader(): ComponentType<PdfProps> | null {
  if (isRunningInExpoGo()) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('react-native-pdf') as typeof import('react-native-pdf')).default;
}

export function PdfPages({ file, label, onProblem }: PdfPagesProps): ReactElement {
  const styles = useStyles();
  const [Reader] = useState(loadReader);
  const reportMissing = useEffectEvent(() => onProblem('unavailable'));

  useEffect(() => {
    if (!Reader) reportMissing();
  }, [Reader]);

  return (
    <View aria-label={label} style={styles.pages}>
      {Reader && (
        <Reader
          source={{ uri: file.uri }}
          trustAllCerts={false}
          fitPolicy={0}
          style={styles.pages}
          onError={(error) => onProblem(/password/i.test(error.message) ? 'password' : 'damaged')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ pages: { flex: 1, backgroundColor: colors.neutralTint } }));
