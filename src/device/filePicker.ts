import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../services/device';

export const filePicker: FilePicker = {
  async pickFile() {
    // GPX has no reliable MIME type, so any filter would disable valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    // Cloud providers can omit `asset.size`, so the size comes from the local copy.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, content: file };
  },
};
