import type { SceneControls } from './SceneControls';

export type SceneStep = (app: SceneControls) => Promise<unknown>;

/** A screen, sheet or dialog, and the way to reach it from the first screen. */
export interface Scene {
  name: string;
  user: 'operator' | 'driver' | null;
  open: SceneStep;
  /** The path of the scene's own request, which gives it loading and error states. */
  dataPath?: RegExp;
  /** `dataPath` is one record, which can be deleted elsewhere. */
  isRecord?: boolean;
  /** A new company can reach the scene, and sees its empty state. */
  hasEmptyState?: boolean;
  /** Further states, each reached from the main one. None may change the sample company. */
  states?: Record<string, SceneStep>;
}
