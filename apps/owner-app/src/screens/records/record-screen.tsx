import type { ReactElement } from 'react';

import { RecordViewer } from './record-viewer';
import { WithRecord } from './with-record';

export function RecordScreen(): ReactElement {
  return <WithRecord>{(record) => <RecordViewer record={record} />}</WithRecord>;
}
