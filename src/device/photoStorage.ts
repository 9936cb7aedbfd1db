import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '../services/device';

const DIRECTORY_NAME = 'photos';

/** Resolved on every use, because the path of the iOS container changes with an app update. */
function getPhotoFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

/** Stores photos in the document directory, because the system may empty the cache at any time. */
export const photoStorage: PhotoStorage = {
  async savePhoto(temporaryUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    const fileName = `${randomUUID()}.jpg`;
    await new File(temporaryUri).copy(getPhotoFile(fileName));
    return fileName;
  },

  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,

  // expo/fetch encodes a `File` as a multipart part. It rejects React Native's `{ uri }` parts.
  async openPhoto(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file : null;
  },

  async deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
