/** The phones' path. The libraries' JavaScript runs as it is, over stand-ins for their native side. */
import type { TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  CameraView,
  PermissionStatus,
  type CameraCapturedPicture,
  type PermissionResponse,
} from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { AppState, Linking, NativeModules } from 'react-native';

import { renderThemed } from '@/scripts/jest/render';
import { useCalculator } from '@/services/calculator';
import { deleteLeftoverPhotos } from '@/services/device/photos';

import { ScanScreen } from './ScanScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true, router: { dismissTo: jest.fn() } }));
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera/build/ExpoCamera', () => 'NativeCamera');
jest.mock('@react-native-ml-kit/text-recognition', () => {
  jest.requireActual('react-native').NativeModules.TextRecognition = { recognize: jest.fn() };
  return jest.requireActual('@react-native-ml-kit/text-recognition');
});
jest.setTimeout(30_000);

const permissions = jest.requireMock('expo-camera/build/ExpoCameraManager');
const { recognize } = NativeModules.TextRecognition;
const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const photo = new File(Paths.cache, 'Camera', 'photo.jpg');

const permission = (granted: boolean): PermissionResponse => ({
  granted,
  status: granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED,
  canAskAgain: granted,
  expires: 'never',
});

const recognized = (...blocks: string[][]): TextRecognitionResult => ({
  text: blocks.flat().join('\n'),
  blocks: blocks.map((lines) => ({
    text: lines.join('\n'),
    recognizedLanguages: [],
    lines: lines.map((text) => ({ text, elements: [], recognizedLanguages: [] })),
  })),
});

async function savePhoto(): Promise<CameraCapturedPicture> {
  photo.create({ intermediates: true });
  return { uri: photo.uri, width: 4032, height: 3024, format: 'jpg' };
}

const press = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));
const nativeCamera = () => screen.UNSAFE_getByType('NativeCamera');

async function open(settings) {
  renderThemed(<ScanScreen />, settings);
  await act(async () => {});
}

async function capture() {
  expect(screen.getByTestId('capture')).toBeDisabled();
  fireEvent(nativeCamera(), 'cameraReady');
  await press('capture');
}

/** Captures, and returns the function that ends the recognition. */
async function captureSlowly() {
  let resolve;
  recognize.mockReturnValue(new Promise((settle) => (resolve = settle)));
  await open();
  await capture();
  expect(photo.exists).toBe(true);
  return () => act(async () => resolve(recognized(['1 + 1'])));
}

beforeEach(() => {
  jest.clearAllMocks();
  permissions.requestCameraPermissionsAsync.mockResolvedValue(permission(true));
  takePicture.mockImplementation(savePhoto);
});

test('a photo is read, deleted, edited and used', async () => {
  recognize.mockResolvedValue(recognized(['Exercise 3', '12 x 3O ='], ['5 + 6']));
  await open();
  await capture();
  expect(recognize).toHaveBeenCalledWith(photo.uri, 'Latin');
  expect(photo.exists).toBe(false);
  expect(screen.getByTestId('scanned')).toHaveDisplayValue('12 × 30');
  expect(screen.getByTestId('scanned-raw')).toHaveTextContent('12 x 3O =');

  fireEvent.changeText(screen.getByTestId('scanned'), ' ');
  expect(screen.getByTestId('use')).toBeDisabled();
  fireEvent.changeText(screen.getByTestId('scanned'), '12 × 31 ');
  fireEvent.press(screen.getByRole('radio', { name: '5 + 6' }));
  expect(screen.getByTestId('scanned')).toHaveDisplayValue('5 + 6');
  fireEvent.press(screen.getByRole('radio', { name: '12 × 30' }));
  await press('use');
  expect(useCalculator.getState().draft.text).toBe('12 × 31');
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test.each([
  ['No expression found', () => recognize.mockResolvedValue(recognized())],
  ['No expression found', () => recognize.mockResolvedValue(recognized(['Shopping list']))],
  ['The photo could not be read', () => recognize.mockRejectedValue(new Error())],
  ['The photo could not be read', () => takePicture.mockRejectedValue(new Error())],
])('"%s" leaves no photo and offers a retry (%#)', async (title, arrange) => {
  arrange();
  await open();
  await capture();
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(photo.exists).toBe(false);
  await press('scan-retry');
  expect(screen.getByTestId('capture')).toBeOnTheScreen();
});

test('Cancel drops the result and deletes the photo', async () => {
  const finish = await captureSlowly();
  await press('cancel');
  await finish();
  expect(screen.getByTestId('capture')).toBeEnabled();
  expect(photo.exists).toBe(false);
});

test('leaving while a photo is read deletes it', async () => {
  const finish = await captureSlowly();
  screen.unmount();
  await finish();
  expect(photo.exists).toBe(false);
});

test('a photo left by a killed app is deleted, and having none is no error', async () => {
  await savePhoto();
  deleteLeftoverPhotos();
  expect(photo.exists).toBe(false);
  expect(deleteLeftoverPhotos).not.toThrow();
});

test('a denied camera is explained, links to the settings, and starts on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const listen = jest.spyOn(AppState, 'addEventListener');
  const returnToApp = () => act(async () => listen.mock.lastCall[1]('active'));
  permissions.requestCameraPermissionsAsync.mockResolvedValue(permission(false));
  await open({ language: 'it' });
  expect(screen.getByText(/^La scansione legge.*impostazioni dell’app\.$/)).toBeOnTheScreen();
  await press('open-settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  permissions.getCameraPermissionsAsync.mockResolvedValue(permission(false));
  await returnToApp();
  expect(screen.getByTestId('camera-denied')).toBeOnTheScreen();
  permissions.getCameraPermissionsAsync.mockResolvedValue(permission(true));
  await returnToApp();
  expect(screen.getByTestId('capture')).toBeOnTheScreen();
  expect(permissions.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a camera that fails to start says so, and is tried again', async () => {
  await open();
  fireEvent(nativeCamera(), 'mountError', { nativeEvent: { message: 'In use' } });
  expect(screen.getByText('No camera available')).toBeOnTheScreen();
  await press('scan-retry');
  expect(screen.getByTestId('capture')).toBeOnTheScreen();
});
