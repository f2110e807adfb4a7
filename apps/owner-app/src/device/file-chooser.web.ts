import type { FileType } from '@pet-clinic/contracts/media';

import { browserFile } from './browser-file';
import { type ChosenFile, type FileSource, JPEG_QUALITY, type LocalFile } from './local-file';

async function redraw(file: File, contentType: FileType, maxEdge: number): Promise<LocalFile> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, maxEdge / Math.max(picture.width, picture.height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaled(picture.width), scaled(picture.height));
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas.');
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return browserFile(await canvas.convertToBlob({ type: contentType, quality: JPEG_QUALITY }), contentType);
}

function chosenFile(file: File): ChosenFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    firstBytes: async (count) => new Uint8Array(await file.slice(0, count).arrayBuffer()),
    // Its bytes are copied, since the original may be moved before it is sent.
    asPdf: async () => browserFile(await file.arrayBuffer(), 'application/pdf'),
    asPicture: (contentType, maxEdge) => redraw(file, contentType, maxEdge),
  };
}

/** Expo's web pickers load pictures from `blob:` addresses, which the content security policy refuses. */
export function chooseFiles(source: FileSource, limit: number): Promise<ChosenFile[] | 'denied'> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = source === 'files' ? 'application/pdf,image/*' : 'image/*';
  input.multiple = limit > 1;
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(chosenFile));
      input.remove();
    };
    input.click();
  });
}
