import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';
import type { Drag } from './drag';

/** A phone needs none of it: an active gesture stops the list's scrolling, and the system cancels. */
export function useBrowserInput(_drag: Drag): Ref<ComponentRef<typeof View>> {
  return null;
}
