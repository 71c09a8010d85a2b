import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { BulkResult } from '../../utils/contract/api/bulk';
import type { Try } from '../api/copies';

type Send<Body> = (body: Body & Try) => { unwrap: () => Promise<BulkResult> };

/** Sends a change to many copies. A retry has the first try's id, so that it is one change with one undo. */
export function useChangeMany<Body extends object>(
  send: Send<Body>,
): (body: Body) => Promise<BulkResult> {
  const unanswered = useRef({ asked: '', id: '' });
  return async (body) => {
    const asked = JSON.stringify(body);
    const isRepeat = asked === unanswered.current.asked;
    if (!isRepeat) unanswered.current = { asked, id: uuid() };
    const result = await send({ ...body, change_id: unanswered.current.id, isRepeat }).unwrap();
    unanswered.current.asked = '';
    return result;
  };
}
