import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Enough to read a car number, and small enough to upload on a weak signal. */
const MAX_EDGE_PX = 1_600;
const JPEG_QUALITY = 0.7;

type Photo = { uri: string; width: number; height: number };

/** Resolves to the URI of a JPEG in the cache directory. A small photo is not enlarged. */
export async function resizePhoto({ uri, width, height }: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    context.release();
  }
}
