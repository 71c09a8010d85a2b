import { afterEach, expect, test, vi } from 'vitest';
import { readReply, requireSuccess } from '../../src/state/api/readReply';
import { API_LEVEL, NO_SUCH_ROUTE } from '../../src/utils/contract/api/apiLevel';
import { copy } from '../../src/utils/contract/api/copy';
import { FAULT, handleDeviceError, handleError, OFFLINE, refusal } from '../../src/utils/failure';
import { sampleCopy } from '../support/sampleCopy';

afterEach(() => vi.restoreAllMocks());
const watchReports = () => vi.spyOn(console, 'error').mockImplementation(() => undefined);

const [OLDER, SAME, NEWER] = [`${API_LEVEL - 1}`, `${API_LEVEL}`, `${API_LEVEL + 1}`];
const error = (code: string, message: string) => ({ error: { code, message } });

function outcome(levelHeader, status, body) {
  try {
    requireSuccess({ levelHeader, status, body });
    return readReply(copy, { levelHeader, status, body });
  } catch (thrown) {
    return handleError(thrown);
  }
}

test.each([
  ['an unreadable reply from a newer server', NEWER, 200, {}, 'outdated', /Update the app/],
  [
    'a good reply from an older server',
    OLDER,
    200,
    sampleCopy('Krull'),
    'outdated',
    /^The server is older/,
  ],
  ['a reply with no level', null, 200, {}, 'outdated', /^The server is older/],
  [
    'a route that a newer server lacks',
    NEWER,
    404,
    error(NO_SUCH_ROUTE, 'In any words.'),
    'outdated',
    /Update the app/,
  ],
  ['a row that a newer server lacks', NEWER, 404, error('not_found', 'Gone.'), 'refused', /^Gone/],
  [
    'a refusal from an older server',
    OLDER,
    400,
    error('invalid', 'No.'),
    'outdated',
    /^The server is older/,
  ],
  [
    'a choice that an equal server refuses',
    SAME,
    400,
    error('invalid', 'Choose.'),
    'refused',
    /^Choose\.$/,
  ],
  ['a captive portal’s page', null, 200, undefined, 'unreachable', /^No connection/],
  ['a proxy’s error page', null, 502, undefined, 'fault', /^Something went wrong/],
  ['a proxy’s page for a missing address', null, 404, undefined, 'fault', /^Something went wrong/],
  ['a proxy’s error in JSON', null, 503, { message: 'Down' }, 'fault', /^Something went wrong/],
])('%s is explained, and is no bug', (_, level, status, body, kind, message) => {
  const reports = watchReports();
  expect(outcome(level, status, body)).toMatchObject({
    kind,
    message: expect.stringMatching(message),
  });
  expect(reports).not.toHaveBeenCalled();
});

test('an unreadable reply from a server of the same level is reported as a bug', () => {
  const reports = watchReports();
  expect(outcome(SAME, 200, {})).toEqual(FAULT);
  expect(reports).toHaveBeenCalledOnce();
});

test.each([new TypeError('x is undefined'), { kind: 'clamshell' }, 'text', undefined])(
  'a thrown %s is reported, and its text is not shown',
  (thrown) => {
    const reports = watchReports();
    expect(handleError(thrown)).toEqual(FAULT);
    expect(reports).toHaveBeenCalledExactlyOnceWith(thrown);
  },
);

test('failures, abandoned calls and a full device are not reported, but a bug on the way to storage is', () => {
  const reports = watchReports();
  [OFFLINE, refusal('No.'), { name: 'AbortError' }].forEach(handleError);
  const bug = new TypeError('x is undefined');
  [new Error('database or disk is full'), bug].forEach(handleDeviceError);
  expect(reports).toHaveBeenCalledExactlyOnceWith(bug);
});
