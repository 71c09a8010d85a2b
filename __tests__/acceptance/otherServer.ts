import type { Page } from '@playwright/test';
import { API_LEVEL, API_LEVEL_HEADER } from '../../src/utils/contract/api/apiLevel';

interface Differences {
  level?: number;
  /** Fields to replace wherever a reply has them. Undefined removes one. */
  fields?: Record<string, unknown>;
  rewrite?(reply, url: URL): unknown;
}

export const NEWER = API_LEVEL + 1;

/** Passes the API's replies on as a server of another version would have sent them. */
export function playServer(page: Page, { level = API_LEVEL, fields = {}, rewrite }: Differences) {
  return page.route(
    ({ pathname }) => !/^\/(app|posters)/.test(pathname),
    async (route) => {
      const response = await route.fetch().catch(() => null);
      const text = await response?.text().catch(() => null);
      // The test has ended.
      if (text == null) return;
      const reply = JSON.parse(text || 'null', (name, value) =>
        Object.hasOwn(fields, name) ? fields[name] : value,
      );
      await route.fulfill({
        status: response.status(),
        headers: { [API_LEVEL_HEADER]: `${level}` },
        json: rewrite?.(reply, new URL(route.request().url())) ?? reply ?? undefined,
      });
    },
  );
}
