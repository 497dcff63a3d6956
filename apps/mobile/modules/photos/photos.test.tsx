import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { pressByRole, renderApp } from '@/testing/renderApp';

jest.mock('expo-image-picker');
jest.mock('@/shared/images/convertToJpeg', () => ({
  convertToJpeg: async (uri) => {
    if (!uri.endsWith('.jpg')) throw new Error(`Cannot decode ${uri}`);
    return uri;
  },
}));

async function openEditor(options) {
  const app = await renderApp({ route: '/symptom', ...options });
  await pressByRole('radio', 'Rash');
  await pressByRole('radio', '2, Mild');
  return app;
}

async function chooseFiles(...uris) {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
  await pressByRole('button', 'Choose from library');
}

it('saves the chosen photos with the symptom', async () => {
  const app = await openEditor();
  await chooseFiles('1.jpg', '2.jpg');

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().symptoms[0].photoIds).toHaveLength(2);
});

it('says when photos over the limit were left out', async () => {
  await openEditor();

  await chooseFiles('1.jpg', '2.jpg', '3.jpg', '4.jpg', '5.jpg');

  expect(screen.getByText(/holds up to 4 photos/)).toBeOnTheScreen();
});

it('explains a file that is no image', async () => {
  await openEditor();

  await chooseFiles('notes.pdf');

  expect(screen.getByText(/Couldn’t add that file/)).toBeOnTheScreen();
});

it('attaches the photos that follow an unreadable file', async () => {
  await openEditor();

  await chooseFiles('notes.pdf', '1.jpg');

  expect(screen.getByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
});

it('does not blame a file when the camera fails to open', async () => {
  await openEditor();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera'));

  await pressByRole('button', 'Take a photo');

  expect(screen.getByText(/Couldn’t open the camera/)).toBeOnTheScreen();
});

it('still saves the symptom after a file was refused', async () => {
  const app = await openEditor();
  await chooseFiles('notes.pdf');

  await pressByRole('button', 'Save for Nora');

  expect(app.getDiary().symptoms).toMatchObject([{ type: 'rash', photoIds: [] }]);
});

it.each([
  ['Take a photo', 'requestCameraPermissionsAsync'],
  ['Choose from library', 'requestMediaLibraryPermissionsAsync'],
])('links to Settings when permission for "%s" is denied', async (buttonName, requestName) => {
  await openEditor();
  ImagePicker[requestName].mockResolvedValue({ granted: false });

  await pressByRole('button', buttonName);

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('moves to the next photo in the viewer', async () => {
  await openEditor();
  await chooseFiles('1.jpg', '2.jpg');
  await pressByRole('button', 'View photo 1');

  await pressByRole('button', 'Next photo');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('removes a photo from the viewer', async () => {
  await openEditor();
  await chooseFiles('1.jpg');
  await pressByRole('button', 'View photo 1');

  await pressByRole('button', 'Remove photo');

  expect(screen.queryByRole('button', { name: 'View photo 1' })).toBeNull();
});

it('deletes the picker’s copies once the photos are stored', async () => {
  const app = await openEditor();
  const deleteCachedImages = jest.spyOn(app.services.photoFiles, 'deleteCachedImages');

  await chooseFiles('1.jpg');

  expect(deleteCachedImages).toHaveBeenCalledTimes(1);
});
