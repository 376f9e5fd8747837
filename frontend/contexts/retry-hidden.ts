import { createContext, useContext } from 'react';

/** True where another part of the screen already shows a retry that refetches every failed query. */
export const RetryHiddenContext = createContext(false);

export const useIsRetryHidden = (): boolean => useContext(RetryHiddenContext);
