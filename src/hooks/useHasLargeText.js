import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '../context/MaxFontScaleContext';

// Below this, a word like "Acetaminophen" no longer fits in a row beside a picture.
const MIN_SCALED_WIDTH = 250;

/** Returns whether the text is so large for the screen that it needs the whole width of a row. */
export const useHasLargeText = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, use(MaxFontScaleContext)) < MIN_SCALED_WIDTH;
};
