import type * as Native from './announce';

export const announce: typeof Native.announce = (message) => {
  document.getElementById('announcer')?.replaceChildren(message);
};
