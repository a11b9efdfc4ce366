import { createContext } from 'react';

/** The largest scale of the phone's text size setting that applies to the text in a subtree. */
export const MaxFontScaleContext = createContext(Infinity);
