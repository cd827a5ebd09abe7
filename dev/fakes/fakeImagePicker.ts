import { getLogoSize } from '@/services/expo/logoSize';
import type { ImagePickerService } from '@/services/types';

function chooseImageFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function convertToLogo(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const { width, height } = getLogoSize(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/png' });
}

export function createFakeImagePicker(): ImagePickerService {
  return {
    async pickLogo() {
      const file = await chooseImageFile();
      return file ? URL.createObjectURL(await convertToLogo(file)) : null;
    },
  };
}
