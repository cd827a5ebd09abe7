import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePickerService } from '../types';
import { getLogoSize } from './logoSize';

async function convertToLogo(uri: string): Promise<string> {
  // The picker may report a size of 0, so the size comes from the decoded image.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const resized = await ImageManipulator.manipulate(original)
    .resize(getLogoSize(original))
    .renderAsync();
  return (await resized.saveAsync({ format: SaveFormat.PNG })).uri;
}

export const expoImagePicker: ImagePickerService = {
  async pickLogo() {
    // The system picker needs no photo library permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const [asset] = assets ?? [];
    return asset ? convertToLogo(asset.uri) : null;
  },
};
