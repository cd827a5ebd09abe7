const MAX_LOGO_SIDE = 512;

interface Size {
  width: number;
  height: number;
}

/** Scales `width` and `height` down, never up, so that the longer side is at most 512 px. */
export function getLogoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_LOGO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
