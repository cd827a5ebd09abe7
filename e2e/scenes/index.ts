import { randomBytes } from 'node:crypto';

import type { ApiUser } from '../../dev/api/ApiUser';
import { seedCompany, type SeededCompany } from '../../dev/seed/seedCompany';
import { test as base } from '../support/fixtures';
import { API_URL } from '../support/settings';
import { accountScenes } from './accountScenes';
import { bookingScenes } from './bookingScenes';
import { applyExtremeValues } from './extremeValues';
import { moneyScenes } from './moneyScenes';
import { SceneControls } from './SceneControls';
import type { Scene } from './types';

export const scenes = [...moneyScenes, ...bookingScenes, ...accountScenes];

export interface SceneOptions {
  hasExtremeValues: boolean;
}

interface SceneFixtures {
  app: SceneControls;
  /** Opens `scene` as its user in the sample company, or as `user`. */
  openScene(scene: Scene, user?: ApiUser): Promise<void>;
}

export const test = base.extend<SceneFixtures, SceneOptions & { sampleCompany: SeededCompany }>({
  hasExtremeValues: [false, { scope: 'worker', option: true }],

  sampleCompany: [
    async ({ hasExtremeValues }, provide) => {
      const bytes = randomBytes(3);
      const address = { apiUrl: API_URL, clientAddress: `10.${bytes.join('.')}` };
      const company = await seedCompany(address, `+${bytes.toString('hex')}`);
      if (hasExtremeValues) await applyExtremeValues(company);
      await provide(company);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  app: ({ device, locale }, provide) => provide(new SceneControls(device, locale)),

  openScene: ({ app, sampleCompany }, provide) =>
    provide(async (scene, user = scene.user ? sampleCompany[scene.user] : undefined) => {
      // Signing in for every scene would reach the sign-in limit.
      await app.device.openApp(user && { createSession: async () => user.session });
      await app.page.getByRole('heading').first().waitFor();
      await scene.open(app);
    }),
});
