import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';

import { ROOT_DIRECTORY } from '../environment/paths';
import { runScript } from './runScript';

const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/@expo-google-fonts');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/fonts');

const FAMILIES = [
  { name: 'Inter', packageName: 'inter', weights: ['400Regular', '500Medium', '600SemiBold'] },
  {
    name: 'PlusJakartaSans',
    packageName: 'plus-jakarta-sans',
    weights: ['700Bold', '800ExtraBold'],
  },
];

/** Latin letters, punctuation and symbols. A phone draws any other character in its system font. */
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2027],
  [0x20ac, 0x20ac],
  [0x2192, 0x2192],
  [0x2212, 0x2212],
] as const;

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

runScript(async () => {
  for (const { name, packageName, weights } of FAMILIES) {
    const packageDirectory = path.join(PACKAGES_DIRECTORY, packageName);
    await copyFile(
      path.join(packageDirectory, 'LICENSE_FONT'),
      path.join(OUTPUT_DIRECTORY, `${name}-OFL.txt`),
    );
    for (const weight of weights) {
      const fileName = `${name}_${weight}.ttf`;
      const font = await readFile(path.join(packageDirectory, weight, fileName));
      // Kerning and tabular numerals are the only layout features that the app uses.
      const options = {
        keepFeatures: ['kern', 'tnum'],
        noHinting: true,
        targetFormat: 'sfnt',
      } as const;
      await writeFile(
        path.join(OUTPUT_DIRECTORY, fileName),
        await subsetFont(font, characters, options),
      );
    }
  }
});
