import type { SceneControls } from './SceneControls';
import type { SceneStep } from './types';

export async function stayOnFirstScreen(): Promise<void> {}

export async function openPartlyPaidBooking(app: SceneControls): Promise<void> {
  await app.press('14:15 Mariana Costa');
}

export async function openClientWithDebts(app: SceneControls): Promise<void> {
  await app.openTab('Clients');
  await app.search('Vértice');
  await app.press('Vértice Advogados');
}

export async function openFromMore(app: SceneControls, title: string): Promise<void> {
  await app.openTab('More');
  await app.press(title);
}

export async function searchWithoutResults(app: SceneControls): Promise<void> {
  await app.search('xyz');
  await app.page.getByText(app.texts.common.search.noResultsTitle).waitFor();
}

export function pressSave(app: SceneControls): Promise<void> {
  return app.press(app.texts.common.save);
}

/** Runs `submit` while every write stays unanswered, so that the screen keeps submitting. */
export function holdSubmit(submit: SceneStep): SceneStep {
  return async (app) => {
    await app.page.route('**', (route) =>
      route.request().method() === 'GET' ? route.fallback() : undefined,
    );
    await submit(app);
  };
}
