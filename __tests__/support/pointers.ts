import type { Page } from '@playwright/test';

export interface Pointer {
  down(x: number, y: number): Promise<unknown>;
  moveTo(y: number): Promise<unknown>;
  up(): Promise<unknown>;
  cancel(): Promise<unknown>;
}

/** A mouse or a finger that moves up and down in small steps. */
export async function pointerOn(page: Page, kind: 'mouse' | 'touch'): Promise<Pointer> {
  const cdp = await page.context().newCDPSession(page);
  const at = { x: 0, y: 0 };
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints = [at],
  ) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  const isMouse = kind === 'mouse';
  const move = () => (isMouse ? page.mouse.move(at.x, at.y) : touch('touchMove'));
  return {
    down(x, y) {
      Object.assign(at, { x, y });
      return isMouse ? move().then(() => page.mouse.down()) : touch('touchStart');
    },
    async moveTo(y) {
      while (at.y !== y) {
        at.y += Math.max(-20, Math.min(20, y - at.y));
        await move();
      }
    },
    up: () => (isMouse ? page.mouse.up() : touch('touchEnd', [])),
    cancel: () =>
      isMouse
        ? page.keyboard.press('Escape').then(() => page.mouse.up())
        : touch('touchCancel', []),
  };
}
