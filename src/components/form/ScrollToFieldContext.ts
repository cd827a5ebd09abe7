import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the surrounding `FormScreen` to `field`. It is null for a form in a sheet. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
