import type * as Native from './haptics';

export const tick: typeof Native.tick = (kind) => {
  // Safari has no vibration.
  navigator.vibrate?.(kind === 'scan' ? 30 : 5);
};
