import type { FileType } from '@pet-clinic/contracts/media';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { type ChosenFile, type FileSource, JPEG_QUALITY, type LocalFile } from './local-file';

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

function chosenFile(uri: string, name?: string | null): ChosenFile {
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

/** Answers no files when the owner backs out. A file picker may answer more than `limit`. */
export async function chooseFiles(source: FileSource, limit: number): Promise<ChosenFile[] | 'denied'> {
  if (source === 'files') {
    const { assets } = await getDocumentAsync({ type: ['application/pdf', 'image/*'], multiple: limit > 1 });
    return (assets ?? []).map(({ uri, name }) => chosenFile(uri, name));
  }
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';
  const { assets } = await (isCamera
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return (assets ?? []).map(({ uri, fileName }) => chosenFile(uri, fileName));
}
