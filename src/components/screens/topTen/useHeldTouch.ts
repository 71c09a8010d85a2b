import type { ComponentRef, Ref } from 'react';
import type { View } from 'react-native';
import type { Drag } from './drag';

/** On a phone, an active gesture already stops the list from scrolling under it. */
export function useHeldTouch(_drag: Drag): Ref<ComponentRef<typeof View>> {
  return null;
}
