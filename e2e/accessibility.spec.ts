import { AxeBuilder } from '@axe-core/playwright';

import { scenes, test } from './scenes';
import { expect } from './support/fixtures';

for (const scene of scenes) {
  test(`${scene.name} has no WCAG violation`, async ({ page, openScene }) => {
    await openScene(scene);
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    // A check during an opening animation would measure the contrast of half-transparent text.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
    }).toPass({ timeout: 15_000 });
  });
}
