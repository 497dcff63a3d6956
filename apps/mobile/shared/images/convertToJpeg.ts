import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** An upright JPEG copy with no side over `maxSidePx`. Rejects when `uri` is not an image. */
export async function convertToJpeg(uri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > maxSidePx) {
    const size = image.width > image.height ? { width: maxSidePx } : { height: maxSidePx };
    image = await context.resize(size).renderAsync();
  }
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
