import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/design/theme';

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().hairline }} />;
}
