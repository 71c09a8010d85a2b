import type { UnknownAction } from '@reduxjs/toolkit';
import type * as z from 'zod';
import { errorReply } from '../../utils/contract/errors';
import { type Failure, OFFLINE, SERVER_FAULT, UNREACHABLE } from '../../utils/failure';
import { type SessionState, signedOut } from '../session';
import type { ShelfState } from '../shelf/slice';

export interface Store {
  getState(): { session: SessionState; shelf: ShelfState };
  dispatch(action: UnknownAction): unknown;
}

export interface Call<Reply = unknown> {
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  /** A file to send in place of a JSON body. */
  file?: Blob;
  /** What the reply must look like. Without it, the reply's body is not read. */
  reply?: z.ZodType<Reply> | 'file';
  /** It moves a whole collection, which takes a while on a weak signal. */
  isLarge?: boolean;
}

const TIMEOUT_MS = { usual: 15_000, large: 300_000 };

function addressOf(server: string, { path, query = {} }: Call): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return `${server}${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

async function send(
  { server, current }: SessionState,
  call: Call,
): Promise<[number, Blob | string]> {
  const headers: Record<string, string> = {};
  if (current) headers.authorization = `Bearer ${current.token}`;
  if (call.file ?? call.body) headers['content-type'] = call.file ? 'text/csv' : 'application/json';

  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS[call.isLarge ? 'large' : 'usual']);
  try {
    const body = call.file ?? JSON.stringify(call.body);
    const { method } = call;
    const response = await fetch(addressOf(server, call), {
      method,
      headers,
      body,
      signal: timeout.signal,
    });
    const isFile = response.ok && call.reply === 'file';
    return [response.status, await (isFile ? response.blob() : response.text())];
  } catch {
    throw UNREACHABLE;
  } finally {
    clearTimeout(timer);
  }
}

function parse<Reply>(schema: z.ZodType<Reply>, text: string): Reply {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw SERVER_FAULT;
  }
}

/** Makes one call, or throws a Failure. It never retries, and never queues. */
export async function request<Reply>(store: Store, call: Call<Reply>): Promise<Reply> {
  const { session } = store.getState();
  if (!session.online) throw session.current ? OFFLINE : UNREACHABLE;
  const [status, body] = await send(session, call);

  // A slow reply for somebody who has since signed out must go nowhere.
  const { current } = store.getState().session;
  if (current?.user.id !== session.current?.user.id) throw UNREACHABLE;

  if (typeof body !== 'string') return body as Reply;
  if (status < 300)
    return typeof call.reply === 'object' ? parse(call.reply, body) : (null as Reply);
  const { error } = parse(errorReply, body);
  if (status >= 500) throw { kind: 'server', message: error.message } satisfies Failure;
  if (status === 401 && current && current.token === session.current?.token)
    store.dispatch(signedOut());
  throw { kind: 'refused', status, ...error } satisfies Failure;
}

/** For an id that came from a link, which must stay one part of the path. */
export const segment: (id: string) => string = encodeURIComponent;
