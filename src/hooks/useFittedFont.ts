import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { typography, type TextVariant } from '@/constants/theme';

// Upper bounds for the title font, as fractions of the font size.
const GLYPH_WIDTH = 0.68;
const SEPARATOR_WIDTH = 0.36;

export function estimateTextWidth(text: string, fontSize: number): number {
  const separatorCount = text.match(/[\s.,]/g)?.length ?? 0;
  const glyphCount = text.length - separatorCount;
  return fontSize * (glyphCount * GLYPH_WIDTH + separatorCount * SEPARATOR_WIDTH);
}

interface FittedFont {
  onLayout(event: LayoutChangeEvent): void;
  font: { fontSize: number; lineHeight: number };
}

/**
 * The largest size of `variant`, up to the system font scale, at which the amount `text` fits the
 * view that receives `onLayout`. `adjustsFontSizeToFit` would do this for Text but not TextInput.
 */
export function useFittedFont(text: string, variant: TextVariant): FittedFont {
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const { fontSize, lineHeight } = typography[variant];
  const fittingScale = (availableWidth || Infinity) / estimateTextWidth(text, fontSize);
  const scale = Math.min(fontScale, fittingScale);

  return {
    onLayout: (event) => setAvailableWidth(event.nativeEvent.layout.width),
    font: { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
  };
}
