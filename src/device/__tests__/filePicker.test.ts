import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker');

beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

test('cancelling resolves to null', async () => {
  expect(await filePicker.pickFile()).toBeNull();
});

test('files of every MIME type are selectable', async () => {
  await filePicker.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a picked file has its original name and the size and content of its copy', async () => {
  const copy = new File(Paths.cache, 'copy.GPX');
  copy.write('<gpx/>');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'SS4 Mont Rigi.GPX', uri: copy.uri }] });
  const file = await filePicker.pickFile();
  expect(file).toMatchObject({ name: 'SS4 Mont Rigi.GPX', sizeBytes: 6 });
  expect(await file.content.text()).toBe('<gpx/>');
});
