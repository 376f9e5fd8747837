// A browser makes room for its keyboard by itself.

import type { PropsWithChildren, ReactNode } from 'react';

export { KeyboardAvoidingView } from 'react-native';

export const KeyboardProvider = ({ children }: PropsWithChildren): ReactNode => children;
