import { fontFamilies } from './theme';

/** Latin subsets, written by `npm run generate:fonts`. */
export const fontAssets = {
  [fontFamilies.regular]: require('../../assets/fonts/Inter_400Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter_500Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/PlusJakartaSans_700Bold.ttf'),
  [fontFamilies.extrabold]: require('../../assets/fonts/PlusJakartaSans_800ExtraBold.ttf'),
};
