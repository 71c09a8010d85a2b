import type { UnknownAction } from '@reduxjs/toolkit';
import type * as z from 'zod';
import { API_LEVEL, API_LEVEL_HEADER } from '../../utils/contract/api/apiLevel';
import { askForLocalNetwork } from '../../utils/device/network';
import {
  FailureError,
  handleDeviceError,
  OFFLINE,
  refusalCode,
  SESSION_ENDED,
  UNREACHABLE,
} from '../../utils/failure';
import { parseJson } from '../../utils/json';
import {
  rememberAccount,
  serverAnswered,
  sessionEnded,
  type SessionState,
} from '../account/session';
import type { ShelfState } from '../shelf/slice';
import type { WantsState } from '../wants/slice';
import { type Answer, readReply, requireSuccess, serverLevelOf } from './readReply';

export interface Store {
  getState: () => { session: SessionState; shelf: ShelfState; wants: WantsState };
  dispatch: (action: UnknownAction) => unknown;
}

export interface Call<Reply = unknown> {
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  /** A file to send in place of a JSON body. */
  file?: Blob | string;
  /** What the reply must look like. Without it, the reply's body is not read. */
  reply?: z.ZodType<Reply> | 'file';
  /** It moves a whole collection, which takes a while on a weak signal. */
  isLarge?: boolean;
}

const TIMEOUT_MS = { usual: 15_000, large: 300_000 };

// Cutting text to a length can leave half of an emoji, which no address can hold.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

function addressOf(server: string, { path, query = {} }: Call): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null
      ? []
      : `${name}=${encodeURIComponent(String(value).replace(LONE_SURROGATES, ''))}`,
  );
  return `${server}${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
}

async function bodyOf(response: Response, { reply }: Call): Promise<unknown> {
  const isPage = response.headers.get('content-type')?.includes('html');
  if (reply === 'file' && response.ok && !isPage) return response.blob();
  return parseJson(await response.text());
}

async function send({ server, current }: SessionState, call: Call): Promise<Answer> {
  const headers: Record<string, string> = {};
  if (current) headers.authorization = `Bearer ${current.token}`;
  if (call.file ?? call.body) headers['content-type'] = call.file ? 'text/csv' : 'application/json';

  const address = addressOf(server, call);
  const body = call.file ?? JSON.stringify(call.body);

  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS[call.isLarge ? 'large' : 'usual']);
  try {
    const { method } = call;
    const response = await fetch(address, {
      method,
      headers,
      body,
      redirect: 'manual',
      signal: timeout.signal,
    });
    const levelHeader = response.headers.get(API_LEVEL_HEADER);
    return { status: response.status, levelHeader, body: await bodyOf(response, call) };
  } catch {
    // An address does not say whether it is local. Once signed in, a weak signal is the likelier cause.
    if (!current) askForLocalNetwork().catch(handleDeviceError);
    throw new FailureError(UNREACHABLE);
  } finally {
    clearTimeout(timer);
  }
}

/** What is gone already, after a lost reply or on another device, counts as deleted. */
function isDoneIfGone({ method, reply }: Call): boolean {
  return method === 'DELETE' && reply !== 'file' && (!reply || reply.safeParse(null).success);
}

/** Makes one call, or throws a FailureError. It never retries, and never queues. */
export async function request<Reply>(store: Store, call: Call<Reply>): Promise<Reply> {
  const { session } = store.getState();
  if (!session.online) throw new FailureError(session.current ? OFFLINE : UNREACHABLE);
  const isSameAccount = rememberAccount(store);
  // An older server would save a write without the fields that it lacks, so ask if it still is one.
  if ((call.body ?? call.file) && (session.serverLevel ?? API_LEVEL) < API_LEVEL)
    await request(store, { path: '/health' });
  const answer = await send(session, call);
  // A slow reply for somebody who has since signed out must go nowhere.
  if (!isSameAccount()) throw new FailureError(UNREACHABLE);

  const level = serverLevelOf(answer);
  if (level !== null && level !== store.getState().session.serverLevel)
    store.dispatch(serverAnswered(level));

  try {
    requireSuccess(answer);
  } catch (error) {
    const isSameSession = store.getState().session.current?.token === session.current?.token;
    if (refusalCode(error) === SESSION_ENDED && isSameSession) store.dispatch(sessionEnded());
    if (refusalCode(error) === 'not_found' && isDoneIfGone(call)) return null as Reply;
    throw error;
  }
  if (call.reply === 'file') return answer.body as Reply;
  return call.reply ? readReply(call.reply, answer) : (null as Reply);
}

/** For an id that came from a link, which must stay one part of the path. */
export const segment: (id: string) => string = encodeURIComponent;
