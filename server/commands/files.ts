import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { OperatorError } from '../operatorError';

/** A command replaces an empty file or one of its own kind, and nothing else. */
export async function requireReplaceable(
  file: string,
  kind: string,
  isOfKind: (file: string) => Promise<boolean>,
): Promise<void> {
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const found = await stat(file).catch(() => null);
  if (!found || (found.isFile() && (found.size === 0 || (await isOfKind(file))))) return;
  throw new OperatorError(
    `${file} exists and is not ${kind}, so it was left alone. Choose another name.`,
  );
}
