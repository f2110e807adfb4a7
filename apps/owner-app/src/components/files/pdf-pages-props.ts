import type { LocalFile } from '@/device/local-file';

export type PdfProblem = 'password' | 'damaged' | 'unavailable';

export interface PdfPagesProps {
  file: LocalFile;
  label: string;
  onProblem: (problem: PdfProblem) => void;
}
