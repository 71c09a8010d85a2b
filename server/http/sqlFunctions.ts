import type { FastifyReply } from 'fastify';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { SqlFunctions } from '../db/generated';
import type { Transaction } from '../db/viewer';

/** Calls a SQL function inside a transaction, and returns its value. */
export async function callFunction<Name extends keyof SqlFunctions>(
  db: Transaction,
  name: Name,
  ...args: Parameters<SqlFunctions[Name]>
): Promise<ReturnType<SqlFunctions[Name]>> {
  const call = sql`${sql.id(name)}(${args.length > 0 ? sql.join(args) : sql``})`;
  const { result } = await db.selectNoFrom(call.as('result')).executeTakeFirstOrThrow();
  return result as ReturnType<SqlFunctions[Name]>;
}

/** Sends JSON that the database built, without parsing it and writing it again. */
export function sendJson(reply: FastifyReply, json: string | null): FastifyReply {
  return reply.type('application/json').send(json);
}

/** One statement whatever the number of ids, where `in` would be prepared anew for each. */
export const isAmong = (column: string, ids: string[]): Expression<SqlBool> =>
  sql`${sql.ref(column)} = any (${ids}::uuid[])`;
