import type { FileType } from '@pet-clinic/contracts/media';

import { browserFile } from './browser-file';
import { type ChosenFile, JPEG_QUALITY, type LocalFile } from './local-file';

/** In a browser, Expo's manipulator resamples pixel by pixel in JavaScript, which freezes the page. */
async function redraw(file: Blob, contentType: FileType, maxEdge: number): Promise<LocalFile> {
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

export async function chosenFile(uri: string, name: string): Promise<ChosenFile> {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return {
    name,
    sizeBytes: file.size,
    firstBytes: async (count) => new Uint8Array(await file.slice(0, count).arrayBuffer()),
    // Its bytes are copied, since the original may be moved before it is sent.
    asPdf: async () => browserFile(await file.arrayBuffer(), 'application/pdf'),
    asPicture: (contentType, maxEdge) => redraw(file, contentType, maxEdge),
  };
}
