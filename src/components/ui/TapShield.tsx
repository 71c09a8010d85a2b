import { type ReactElement, useSyncExternalStore } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

// The two taps of a double tap come up to half a second apart, and a thumb wanders a little.
const LASTS_MS = 600;
const REACH = 32;

let place: { left: number; top: number } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function moveTo(next: typeof place): void {
  place = next;
  watchers.forEach((tell) => tell());
}

function watch(tell: () => void): () => void {
  watchers.add(tell);
  return () => watchers.delete(tell);
}

/** Covers the spot that was tapped, so that a second tap cannot land on whatever appears there. */
export function raiseShield(event?: Partial<GestureResponderEvent>): void {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A key press has no place.
  if (!pageX || !pageY) return;
  moveTo({ left: pageX - REACH, top: pageY - REACH });
  clearTimeout(timer);
  timer = setTimeout(() => moveTo(null), LASTS_MS);
}

/** Goes last in each layer that can be on top: the app itself, and a sheet. */
export function TapShield(): ReactElement | null {
  const covered = useSyncExternalStore(watch, () => place);
  if (!covered) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', width: 2 * REACH, height: 2 * REACH, ...covered }}
    />
  );
}
