import type * as z from 'zod';
import { API_LEVEL, NO_SUCH_ROUTE } from '../../utils/contract/api/apiLevel';
import { errorReply } from '../../utils/contract/api/errors';
import { openSignInPage } from '../../utils/device/browser';
import { type Failure, FailureError, FAULT, GATED, UNREACHABLE } from '../../utils/failure';
import { isObject } from '../../utils/json';
import { parseAcrossVersions } from '../../utils/versions/parseAcrossVersions';
import { UPDATE_APP, UPDATE_SERVER } from '../../utils/versions/updateAdvice';

export interface Answer {
  status: number;
  levelHeader: string | null;
  /** Parsed JSON or a file. Undefined when it is neither. */
  body: unknown;
}

/** Null when the answer is not the API's own, but a proxy's error page or a captive portal's. */
export function serverLevelOf({ status, levelHeader, body }: Answer): number | null {
  const stated = Number(levelHeader);
  if (status >= 300 && !errorReply.safeParse(body).success) return null;
  if (stated > 0) return stated;
  // The first level had no header.
  return isObject(body) || status === 204 ? 1 : null;
}

const outdated = (message: string): FailureError => new FailureError({ kind: 'outdated', message });

function failureOf({ status, body }: Answer, level: number): Failure {
  const { error } = errorReply.parse(body);
  if (status >= 500) return { kind: 'fault', message: error.message };
  if (level > API_LEVEL && error.code === NO_SUCH_ROUTE)
    return { kind: 'outdated', message: UPDATE_APP };
  return { kind: 'refused', status, ...error };
}

/** Throws unless the API itself answered with success. */
export function requireSuccess(answer: Answer): void {
  const level = serverLevelOf(answer);
  // A browser gives a redirect the status 0.
  if (level === null && openSignInPage && [0, 200, 401, 403, 511].includes(answer.status))
    throw new FailureError(GATED);
  if (level === null) throw new FailureError(answer.status < 300 ? UNREACHABLE : FAULT);
  if (level < API_LEVEL) throw outdated(UPDATE_SERVER);
  if (answer.status >= 300) throw new FailureError(failureOf(answer, level));
}

/** Reads a success, passing over what this app does not know. */
export function readReply<Reply>(schema: z.ZodType<Reply>, answer: Answer): Reply {
  const result = parseAcrossVersions(schema, answer.body);
  if (result.success) return result.data;
  if (Number(answer.levelHeader) > API_LEVEL) throw outdated(UPDATE_APP);
  // Between equals this is a bug, which whoever catches it reports.
  throw new Error(`A reply broke the contract: ${result.error.message}`);
}
