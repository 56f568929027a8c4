import { createContext, type ComponentRef } from 'react';
import type { View } from 'react-native';
import type { Passage } from '../rows/marks';

export type ViewHandle = ComponentRef<typeof View>;

/** A highlighted passage reports its view, so that its row can align the marker. */
export const MarkerContext = createContext<
  ((passage: Passage, view: ViewHandle) => void) | null
>(null);
