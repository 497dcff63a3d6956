import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

export type ImageSource = 'camera' | 'library';

/** The URIs of the chosen images: empty when the user cancels, null when permission is denied. */
export async function pickImages(source: ImageSource, maxCount: number): Promise<string[] | null> {
  const isCamera = source === 'camera';
  const permission = await (isCamera
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  if (!permission.granted) return null;

  const { assets } = await (isCamera
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }));
  return assets?.map((asset) => asset.uri) ?? [];
}
