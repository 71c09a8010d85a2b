import type * as z from 'zod';
import { API_LEVEL, FIRST_API_LEVEL, NO_SUCH_ROUTE } from '../../utils/contract/api/apiLevel';
import { errorReply } from '../../utils/contract/api/errors';
import { type Failure, FailureError, FAULT, UNREACHABLE } from '../../utils/failure';
import { isObject } from '../../utils/json';
import { parseAcrossVersions } from '../../utils/versions/parseAcrossVersions';
import { unsavedFields } from '../../utils/versions/unsavedFields';
import { UPDATE_SERVER, updateAdvice } from '../../utils/versions/updateAdvice';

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
  return isObject(body) || status === 204 ? FIRST_API_LEVEL : null;
}

const outdated = (message: string): FailureError => new FailureError({ kind: 'outdated', message });

function failureOf({ status, body }: Answer, level: number): Failure {
  const { error } = errorReply.parse(body);
  if (status >= 500) return { kind: 'fault', message: error.message };
  const advice = updateAdvice(level);
  if (advice && error.message === NO_SUCH_ROUTE) return { kind: 'outdated', message: advice };
  // The app checked this input by its own rules, so the server may lack a field or a choice.
  if (level < API_LEVEL && error.code === 'invalid') {
    return {
      kind: 'refused',
      status,
      code: error.code,
      message: `${error.message} The cause may be that the server is older than this app.`,
    };
  }
  return { kind: 'refused', status, ...error };
}

/** Throws unless the API itself answered with success. */
export function requireSuccess(answer: Answer): void {
  const level = serverLevelOf(answer);
  if (level === null) throw new FailureError(answer.status < 300 ? UNREACHABLE : FAULT);
  if (answer.status >= 300) throw new FailureError(failureOf(answer, level));
}

/** Reads a success, passing over what this app does not know. `sent` is the request's body. */
export function readReply<Reply>(schema: z.ZodType<Reply>, answer: Answer, sent: unknown): Reply {
  const result = parseAcrossVersions(schema, answer.body);
  if (!result.success) {
    const advice = updateAdvice(serverLevelOf(answer));
    // Between equals this is a bug, which whoever catches it reports.
    throw advice
      ? outdated(advice)
      : new Error(`A reply broke the contract: ${result.error.message}`);
  }
  const unsaved = unsavedFields(sent, answer.body);
  if (unsaved.length > 0)
    throw outdated(`Saved, but without “${unsaved.join('”, “')}”. ${UPDATE_SERVER}`);
  return result.data;
}
