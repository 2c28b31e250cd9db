import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Alert, Platform } from 'react-native';

import { ServicesProvider } from '../ServicesContext';
import { phoneDialogs } from './dialogs';
import { phoneFileStorage } from './fileStorage';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { phonePhotoPicker } from './photoPicker';
import { phoneShareSheet } from './shareSheet';

jest.mock('expo-sharing');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe('dialogs', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
    const answer = phoneDialogs.confirm({ title: 'Delete?', message: '', confirmLabel: 'Delete' });
    const [, , buttons, options] = alert.mock.lastCall;
    return { answer, buttons, options };
  }

  test('the confirm button resolves to true', async () => {
    const { answer, buttons } = openDialog();
    buttons.find(({ text }) => text === 'Delete').onPress();
    expect(await answer).toBe(true);
  });

  test('a dismissal resolves to false', async () => {
    const { answer, options } = openDialog();
    options.onDismiss();
    expect(await answer).toBe(false);
  });
});

describe('photo picker', () => {
  function mockPickedPhoto(width, height) {
    const context = {
      resize: jest.fn(),
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///resized.jpg' }) }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///a.heic', width, height }],
    });
    return context;
  }

  test('limits the longer side to 1280 pixels', async () => {
    const { resize } = mockPickedPhoto(3000, 4000);
    await phonePhotoPicker.pickPhoto('library');
    expect(resize).toHaveBeenCalledWith({ height: 1280 });
  });

  test('re-encodes a small photo without enlarging it', async () => {
    const { resize } = mockPickedPhoto(600, 400);
    expect(await phonePhotoPicker.pickPhoto('library')).toEqual({
      status: 'picked',
      uri: 'file:///resized.jpg',
    });
    expect(resize).not.toHaveBeenCalled();
  });

  test('reports a cancelled picker', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await phonePhotoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
  });

  test('reports a denied camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await phonePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  });
});

describe('file storage', () => {
  test('a written file can be read and listed', async () => {
    await phoneFileStorage.write('reports', 'a.html', 'Pâté', 'utf8');
    expect(await phoneFileStorage.read('reports', 'a.html', 'utf8')).toBe('Pâté');
    expect(phoneFileStorage.list('reports')).toEqual(['a.html']);
  });

  test('a removed file has no size, and can be removed again', async () => {
    await phoneFileStorage.write('photos', 'b.jpg', 'AAAA', 'base64');
    phoneFileStorage.remove('photos', 'b.jpg');
    phoneFileStorage.remove('photos', 'b.jpg');
    expect(phoneFileStorage.getSize('photos', 'b.jpg')).toBeNull();
  });

  test('clearing the cache removes an export and keeps its permanent copy', async () => {
    await phoneFileStorage.write('exports', 'c.jpg', 'AAAA', 'base64');
    await phoneFileStorage.copyFrom(phoneFileStorage.getUri('exports', 'c.jpg'), 'photos', 'c.jpg');
    phoneFileStorage.clearCache();
    expect([phoneFileStorage.list('exports'), phoneFileStorage.getSize('photos', 'c.jpg')]).toEqual([[], 3]);
  });
});

test('the share sheet receives the file type for both platforms', async () => {
  await phoneShareSheet.shareFile('file:///a.pdf', 'pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test.each([
  ['date', '2027-01-10', '2027-01-03'],
  ['time', '08:00', '23:30'],
])('the %s picker reports a local value', (mode, value, expected) => {
  const onChange = jest.fn();
  render(
    <ServicesProvider value={{ locale: { uses24HourClock: true } }}>
      <PhoneDateTimePicker label="Picker" mode={mode} value={value} onChange={onChange} onClose={jest.fn()} />
    </ServicesProvider>,
  );
  const instant = new Date('2027-01-03T23:30:00');
  if (Platform.OS === 'android') DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, instant);
  else fireEvent(screen.getByLabelText('Picker'), 'valueChange', {}, instant);
  expect(onChange).toHaveBeenCalledWith(expected);
});
