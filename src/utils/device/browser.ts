// What only the browser build has to say or do. An installed app has none of it.

export interface BrowserNotice {
  text: string;
  action: { label: string; onPress: () => void };
}

export const useBrowserNotices = (): BrowserNotice[] => [];

/** Has the browser ask before a reload or a closed tab, until what this returns is called. */
export const guardPage = (): (() => void) | undefined => undefined;

/** Opens whichever proxy's or network's sign-in page stands before the server. */
export const openSignInPage: (() => void) | null = null;
