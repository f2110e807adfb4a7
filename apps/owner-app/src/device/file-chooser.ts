import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { chosenFile } from './chosen-file';
import type { ChosenFile, FileSource } from './local-file';

/** Answers no files when the owner backs out. A file picker may answer more than `limit`. */
export async function chooseFiles(source: FileSource, limit: number): Promise<ChosenFile[] | 'denied'> {
  if (source === 'files') {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: limit > 1,
      base64: false,
    });
    return Promise.all((assets ?? []).map(({ uri, name }) => chosenFile(uri, name)));
  }
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';
  const { assets } = await (isCamera
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return Promise.all((assets ?? []).map(({ uri, fileName }) => chosenFile(uri, fileName)));
}
