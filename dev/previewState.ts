import type { Coordinates } from '@/services/types';

import { DEVELOPMENT_PORTS } from './ports';

/** With `undetermined`, the first prompt grants the permission and the grant survives a reload. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type SharedItem =
  | { type: 'text'; message: string }
  | { type: 'pdf'; uri: string; fileName: string | undefined; dialogTitle: string };

/** The inputs of the fakes. They are read on every use, except `apiUrl`, which is read at start. */
export interface PreviewSettings {
  apiUrl: string;
  printServerUrl: string;
  locationPermission: LocationPermission;
  /** `null` simulates location services that are switched off. */
  position: Coordinates | null;
  /** Applies to maps that mount after it is set. */
  mapFailsToLoad: boolean;
  showsShareSheet: boolean;
}

/** What the fakes recorded since the page loaded. */
export interface PreviewRecords {
  sharedItems: SharedItem[];
  /** The URI of each stored PDF, by file name. */
  storedDocuments: Record<string, string>;
  locationPromptCount: number;
}

export type PreviewState = PreviewSettings & PreviewRecords;

declare global {
  interface Window {
    /** Settings that are assigned before the bundle loads override the defaults. */
    trajetoPreview?: Partial<PreviewState>;
  }
}

const PAULISTA_AVENUE: Coordinates = { lat: -23.5614, lng: -46.6559 };

/** Completes `window.trajetoPreview` with the defaults of `npm run dev` and returns it. */
export function initializePreviewState(): PreviewState {
  const state: PreviewState = {
    apiUrl: `http://127.0.0.1:${DEVELOPMENT_PORTS.api}`,
    printServerUrl: `http://127.0.0.1:${DEVELOPMENT_PORTS.print}`,
    locationPermission: 'undetermined',
    position: PAULISTA_AVENUE,
    mapFailsToLoad: false,
    showsShareSheet: true,
    sharedItems: [],
    storedDocuments: {},
    locationPromptCount: 0,
    ...window.trajetoPreview,
  };
  window.trajetoPreview = state;
  return state;
}
