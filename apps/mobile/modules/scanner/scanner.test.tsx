import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';

import { PALETTES } from '@/shared/theme/palettes';
import { buildTrigger, NOW } from '@/testing/factories';
import { pressByRole, renderApp } from '@/testing/renderApp';

import { createFakeTextRecognition } from '../../../../dev/mobile/fakeTextRecognition';

jest.mock('expo-image-picker');
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'capture.jpg' });
    render = () => null;
  },
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: jest.fn(),
}));
jest.mock('@/shared/images/convertToJpeg', () => ({ convertToJpeg: async (uri) => uri }));

beforeEach(() => {
  useCameraPermissions.mockReturnValue([{ status: 'granted', granted: true }]);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'label.jpg' }] });
});

async function openScanner(options) {
  await renderApp({ route: '/meal', ...options });
  await pressByRole('button', /Scan label/);
}

async function scanLines(lines, records) {
  await openScanner({ records, services: { textRecognition: createFakeTextRecognition(lines) } });
  await pressByRole('button', 'Choose from library');
}

it('highlights a matched term', async () => {
  await scanLines(['Sugar, whey, salt']);

  expect(screen.getByTestId('label-match')).toHaveTextContent('whey');
});

it('highlights a term in the tone of the trigger that it contains', async () => {
  await scanLines(['Rolled oats'], { triggers: [buildTrigger({ name: 'Oats', tone: 'teal' })] });

  expect(screen.getByTestId('label-match')).toHaveStyle({
    backgroundColor: PALETTES.light.tealSoft,
  });
});

it('reads a photo from the camera', async () => {
  await openScanner({ services: { textRecognition: createFakeTextRecognition(['Casein']) } });
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');

  await pressByRole('button', 'Take a photo of the label');

  expect(screen.getByTestId('label-match')).toHaveTextContent('Casein');
});

it('puts the confirmed tags on the food', async () => {
  await scanLines(['Sugar, soy lecithin']);

  await pressByRole('button', 'Add 1 tag');

  expect(screen.getByRole('checkbox', { name: 'Soy' })).toBeChecked();
});

it('puts the confirmed tags on a solids entry', async () => {
  const textRecognition = createFakeTextRecognition(['Wheat flour']);
  await openScanner({ route: '/solids', services: { textRecognition } });
  await pressByRole('button', 'Choose from library');

  await pressByRole('button', 'Add 1 tag');

  expect(screen.getByRole('checkbox', { name: 'Gluten' })).toBeChecked();
});

it('leaves a "may contain" trigger unselected', async () => {
  await scanLines(['Sugar. May contain almonds.']);

  expect(screen.getByRole('checkbox', { name: /almond/ })).not.toBeChecked();
});

it('finds a custom trigger by its keyword', async () => {
  await scanLines(['Water, espresso'], {
    triggers: [buildTrigger({ name: 'Caffeine', keywords: ['espresso'] })],
  });

  expect(screen.getByRole('checkbox', { name: /espresso/ })).toBeChecked();
});

it('asks for better light when it finds no text', async () => {
  await scanLines([]);

  expect(screen.getByText('Couldn’t read the label; try better light')).toBeOnTheScreen();
});

it('says to check the label when no trigger matches', async () => {
  await scanLines(['Water, sugar']);

  expect(screen.getByText(/check the label yourself/)).toBeOnTheScreen();
});

it('offers the library and Settings when the camera is denied', async () => {
  useCameraPermissions.mockReturnValue([{ status: 'denied', granted: false }]);

  await openScanner();

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('reads a denied camera permission again on returning to the foreground', async () => {
  const refreshPermission = jest.fn();
  useCameraPermissions.mockReturnValue([{ status: 'denied' }, jest.fn(), refreshPermission]);
  const app = await renderApp({ route: '/meal' });
  await pressByRole('button', /Scan label/);

  await app.setClock(NOW);

  expect(refreshPermission).toHaveBeenCalled();
});

it('explains a denied photo library', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  await scanLines(['Whey']);

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
});

it('opens the upgrade sheet on the free plan', async () => {
  await openScanner({ plan: 'free' });

  expect(screen.getByText('Scan labels with Pro')).toBeOnTheScreen();
});

it('deletes the label photo once it has been read', async () => {
  const app = await renderApp({ route: '/meal' });
  const deleteCachedImages = jest.spyOn(app.services.photoFiles, 'deleteCachedImages');
  await pressByRole('button', /Scan label/);

  await pressByRole('button', 'Choose from library');

  expect(deleteCachedImages).toHaveBeenCalledTimes(1);
});
