import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PdfCanvas } from './pdf-canvas.web';
import type { PdfPagesProps, PdfProblem } from './pdf-pages-props';
import { Skeleton } from '@/components/foundation/skeleton';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';

// metro.config.js copies these files there.
const PDFJS = '/pdfjs';

async function startLoading(content: Blob): Promise<PDFDocumentLoadingTask> {
  const library = `${PDFJS}/legacy/build/pdf.min.mjs`;
  const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ library);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}/legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    data: await content.arrayBuffer(),
    // The content security policy allows neither; pdf.js has plain JavaScript for both.
    isEvalSupported: false,
    useWasm: false,
    wasmUrl: `${PDFJS}/wasm/`,
  });
}

export function PdfPages({ file, label, onProblem }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    let isWanted = true;
    const fail = (problem: PdfProblem): void => void (isWanted && report(problem));
    const loading = startLoading(file.content);
    loading.then(
      (task) =>
        task.promise.then(
          (opened) => isWanted && setPdf(opened),
          (error: Error) => fail(error.name === 'PasswordException' ? 'password' : 'damaged'),
        ),
      () => fail('unavailable'),
    );
    return () => {
      isWanted = false;
      setPdf(undefined);
      loading.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [file]);

  return (
    <ScrollView
      role="group"
      aria-label={label}
      tabIndex={0}
      style={styles.pages}
      contentContainerStyle={styles.content}
    >
      {pdf ? (
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfCanvas
            key={index}
            pdf={pdf}
            number={index + 1}
            label={t('records.pdf.page', { number: index + 1, total: pdf.numPages })}
            onDamaged={() => onProblem('damaged')}
          />
        ))
      ) : (
        <Skeleton rows={1} />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  pages: { flex: 1, backgroundColor: colors.neutralTint },
  content: { gap: space.sm, padding: space.sm },
}));
