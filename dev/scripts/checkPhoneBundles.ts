import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runScript } from './runScript';

// Expo's source maps name each module by its path from the project root.
const APP_SOURCE = '/src/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e)\//;

async function readBundleSources(bundleDirectory: string): Promise<string[]> {
  const fileNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const sourceMaps = await Promise.all(
    fileNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')),
  );
  return sourceMaps.flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources);
}

/** The argument is the output directory of `expo export --source-maps`. */
runScript(async () => {
  const outputDirectory = process.argv[2] ?? 'dist';
  for (const platform of ['ios', 'android']) {
    const sources = await readBundleSources(
      path.join(outputDirectory, '_expo/static/js', platform),
    );
    if (!sources.includes(APP_SOURCE)) {
      throw new Error(`No ${platform} source map in ${outputDirectory} lists ${APP_SOURCE}.`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
    }
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/ or e2e/.`);
  }
});
