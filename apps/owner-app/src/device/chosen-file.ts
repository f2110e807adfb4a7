import type { FileType } from '@pet-clinic/contracts/media';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { type ChosenFile, JPEG_QUALITY, type LocalFile } from './local-file';

async function redraw(source: string, contentType: FileType, maxEdge: number): Promise<LocalFile> {
  // The manipulator turns a picture upright as it loads it.
  const context = ImageManipulator.manipulate(source);
  let picture = await context.renderAsync();
  if (Math.max(picture.width, picture.height) > maxEdge) {
    context.resize(picture.width > picture.height ? { width: maxEdge } : { height: maxEdge });
    picture.release();
    picture = await context.renderAsync();
  }
  const format = contentType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await picture.saveAsync({ format, compress: JPEG_QUALITY });
  picture.release();
  context.release();
  return { uri, contentType, content: new File(uri) };
}

export async function chosenFile(uri: string, name?: string | null): Promise<ChosenFile> {
  const content = new File(uri);
  return {
    name: name ?? content.name,
    sizeBytes: content.size,
    async firstBytes(count) {
      const handle = content.open();
      try {
        return handle.readBytes(count);
      } finally {
        handle.close();
      }
    },
    asPdf: async () => ({ uri, contentType: 'application/pdf', content }),
    asPicture: (contentType, maxEdge) => redraw(uri, contentType, maxEdge),
  };
}
