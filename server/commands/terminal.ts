import { createInterface } from 'node:readline/promises';

/** Users' text, and a file's, must not move the cursor or turn a line around. Tabs and line ends stay. */
export const printable = (text: string): string =>
  text.replace(/(?![\t\n])[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu, '\uFFFD');

/** Asks at a terminal. A script is not asked, and goes ahead. */
export async function confirmed(question: () => Promise<string>): Promise<boolean> {
  if (!process.stdin.isTTY) return true;
  const text = `${printable(await question())} [y/N] `;
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(text).catch(() => '');
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}
