import type { Page } from '@playwright/test';

/** The next such request reaches the server, and its reply never arrives. */
export async function loseNextReply(page: Page, method: string, address: string) {
  let isLost = false;
  await page.route(address, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
