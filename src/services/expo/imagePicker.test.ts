import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoImagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

// Every URI decodes to 2048 × 1024 px, and a saved image has its size and format in its URI.
jest.mock('expo-image-manipulator', () => {
  const createContext = (size: { width: number; height: number }) => ({
    resize: createContext,
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: `file:///${size.width}x${size.height}.${format}`,
      }),
    }),
  });
  return {
    SaveFormat: { PNG: 'png' },
    ImageManipulator: { manipulate: () => createContext({ width: 2048, height: 1024 }) },
  };
});

it('converts the chosen image to a PNG of at most 512 px, whatever size the picker reports', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }],
  });

  expect(await expoImagePicker.pickLogo()).toBe('file:///512x256.png');
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoImagePicker.pickLogo()).toBeNull();
});
