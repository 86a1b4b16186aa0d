import { pickerService } from './pickers';

const mockLaunchLibrary = jest.fn();
const mockGetDocument = jest.fn();
const mockRequestPermission = jest.fn();
const mockPresentPicker = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: (options: object) => mockLaunchLibrary(options),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => mockGetDocument() }));
jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: () => mockRequestPermission(),
  Contact: { presentPicker: () => mockPresentPicker() },
}));

test('a cancelled photo library gives no images', async () => {
  mockLaunchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerService.pickImages(10)).toEqual([]);
});

test('an image whose provider reports no name, type or size is still returned', async () => {
  mockLaunchLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/1', fileName: null, width: 720, height: 1600 }],
  });

  expect(await pickerService.pickImages(1)).toMatchObject([
    { uri: 'file:///cache/1', byteCount: null, width: 720, height: 1600 },
  ]);
});

test('a cancelled document picker gives null', async () => {
  mockGetDocument.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerService.pickDocument()).toBeNull();
});

test('the contact picker stays closed when its permission is denied', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await pickerService.pickContact()).toEqual({ outcome: 'denied' });
  expect(mockPresentPicker).not.toHaveBeenCalled();
});

test('a picked contact gives its name and the phones that have a number', async () => {
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockPresentPicker.mockResolvedValue({
    getFullName: async () => 'Dechen Choden',
    getPhones: async () => [{ number: '17654321' }, { label: 'work' }],
  });

  expect(await pickerService.pickContact()).toEqual({
    outcome: 'picked',
    name: 'Dechen Choden',
    phones: ['17654321'],
  });
});
