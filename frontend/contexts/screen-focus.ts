import { createContext } from 'react';

/** False inside a screen that another one covers. Unlike `useIsFocused`, it needs no navigator. */
export const ScreenFocusContext = createContext(true);
