import { File, Paths } from 'expo-file-system';

import { photoStorage } from '../photoStorage';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

async function saveCapturedPhoto(content = 'jpeg') {
  const temporaryFile = new File(Paths.cache, 'capture.jpg');
  temporaryFile.write(content);
  const fileName = await photoStorage.savePhoto(temporaryFile.uri);
  temporaryFile.delete();
  return fileName;
}

test('a photo is identified by a file name without a path', async () => {
  expect(await saveCapturedPhoto()).toMatch(/^[\w-]+\.jpg$/);
});

test('a photo is stored in the document directory', async () => {
  expect(photoStorage.getPhotoUri(await saveCapturedPhoto())).toContain(Paths.document.uri);
});

test('a later photo does not overwrite an earlier one', async () => {
  const fileName = await saveCapturedPhoto('first');
  await saveCapturedPhoto('second');
  expect(await (await photoStorage.openPhoto(fileName)).text()).toBe('first');
});

test('an opened photo has the name and bytes that expo/fetch encodes', async () => {
  const fileName = await saveCapturedPhoto('jpeg');
  const part = await photoStorage.openPhoto(fileName);
  expect(part.name).toBe(fileName);
  expect(await part.bytes()).toHaveLength(4);
});

test('a deleted photo opens as null', async () => {
  const fileName = await saveCapturedPhoto();
  await photoStorage.deletePhoto(fileName);
  expect(await photoStorage.openPhoto(fileName)).toBeNull();
});

test('deleting a missing photo succeeds', async () => {
  await expect(photoStorage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});
