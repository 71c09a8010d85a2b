import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { openAs, see, tap, test } from '../support/browser';
import { everyScreen } from '../support/everyScreen';

// With SCREENSHOTS set to a folder, it also saves every screen at both sizes.
async function seriousProblems(page: Page, name: string) {
  const problems = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 50))),
    );
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (
      colorScheme === 'dark' ? axe : axe.withRules('color-contrast')
    ).analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        problems.push(`${name}, ${colorScheme}: ${id} ${nodes[0].html}`);
    }
    for (const [width, height] of process.env.SCREENSHOTS
      ? [
          [1280, 800],
          [390, 844],
        ]
      : []) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(150);
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/${colorScheme}-${width}-${name}.png`,
      });
    }
  }
  await page.emulateMedia({ colorScheme: 'dark' });
  return problems;
}

test('no screen has a serious accessibility problem, in either theme', async ({ page, server }) => {
  test.setTimeout(400_000);
  const problems = [];
  for (const path of ['sign-in', 'sign-up', 'reset-password']) {
    await page.goto(`${server.url}/app/${path}`);
    await see(page, 'E-mail');
    problems.push(...(await seriousProblems(page, path)));
  }
  const { user, screens } = await everyScreen(server);
  await openAs(page, server.url, user);
  await tap(page, 'Sort and filter');
  problems.push(...(await seriousProblems(page, 'sheet')));
  for (const { name, path, text } of screens) {
    await page.goto(`${server.url}/app/${path}`);
    await see(page, text);
    problems.push(...(await seriousProblems(page, name)));
  }
  expect(problems).toEqual([]);
});
