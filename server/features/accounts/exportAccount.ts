import type { Copy } from '../../../src/utils/contract/copy';
import type { SessionHash, ViewerDatabase } from '../../db/viewer';
import { wholeShelf } from '../shelf/wholeShelf';

export async function exportAccount(
  database: ViewerDatabase,
  session: SessionHash,
): Promise<Record<string, unknown>> {
  const copies: Copy[] = [];
  for await (const page of wholeShelf({ database, session })) copies.push(...page);
  const rest = await database.call(session, 'account_document', []);
  return { ...(JSON.parse(rest as string) as object), copies };
}
