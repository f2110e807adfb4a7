import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PdfPages } from './pdf-pages';
import type { PdfProblem } from './pdf-pages-props';
import { Placeholder } from '@/components/foundation/placeholder';
import type { LocalFile } from '@/device/local-file';

interface Props {
  file: LocalFile;
  label: string;
}

/** Fills its parent and scrolls by itself, so use it in `<Screen scroll={false}>`. */
export function PdfView({ file, label }: Props): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<{ file: LocalFile; problem: PdfProblem }>();
  if (failure?.file !== file)
    return <PdfPages file={file} label={label} onProblem={(problem) => setFailure({ file, problem })} />;
  return (
    <Placeholder
      icon={failure.problem === 'password' ? 'lock' : 'pdf'}
      tint="warning"
      title={t(`records.pdf.${failure.problem}`)}
      message={t('records.pdf.shareInstead')}
    />
  );
}
