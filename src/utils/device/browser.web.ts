import { useSyncExternalStore } from 'react';
import type * as Native from './browser';

const TOLD = 'told of the home screen';

const NEW_BUILD: Native.BrowserNotice = {
  text: 'A new version of the app is ready.',
  action: { label: 'Reload', onPress: () => location.reload() },
};
const HOME_SCREEN: Native.BrowserNotice = {
  text: 'Safari forgets this app after a week with no visit. To keep it, tap Share, then Add to Home Screen, and sign in there.',
  action: {
    label: 'Got it',
    onPress() {
      show(notices.filter((notice) => notice !== HOME_SCREEN));
      localStorage.setItem(TOLD, 'yes');
    },
  },
};

let notices: Native.BrowserNotice[] = [];
const changes = new EventTarget();

function show(next: Native.BrowserNotice[]): void {
  notices = [...new Set(next)];
  changes.dispatchEvent(new Event('change'));
}

function watch(tell: () => void): () => void {
  changes.addEventListener('change', tell);
  return () => changes.removeEventListener('change', tell);
}

export const useBrowserNotices: typeof Native.useBrowserNotices = () =>
  useSyncExternalStore(watch, () => notices);

/** Fetches the whole build for use with no signal, and looks for a newer one whenever the page comes to the front. */
export async function keepBuild(): Promise<void> {
  const registration = await navigator.serviceWorker?.register('/app/service-worker.js');
  addEventListener('visibilitychange', () => {
    if (!document.hidden) registration?.update().catch(() => undefined);
  });
}

export function watchForNewBuild(): void {
  // The first worker of all holds the build that is running.
  let hasWorker = !!navigator.serviceWorker?.controller;
  navigator.serviceWorker?.addEventListener('controllerchange', () => {
    if (hasWorker) show([NEW_BUILD, ...notices]);
    hasWorker = true;
  });
}

/** Asks the browser not to erase the shelf. On an iPhone only the home screen ensures that. */
export function keepStorage(): void {
  void navigator.storage?.persist?.();
  const { standalone, maxTouchPoints } = navigator as Navigator & { standalone?: boolean };
  if (standalone === false && maxTouchPoints > 0 && !localStorage.getItem(TOLD))
    show([...notices, HOME_SCREEN]);
}

export const guardPage: typeof Native.guardPage = () => {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};

/** An address that neither the worker nor a cache answers. */
export const signInPage = (): string => `/?${Date.now()}`;

/** In another tab, so that no form is lost. */
export const openSignInPage: typeof Native.openSignInPage = () => void open(signInPage());
