import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { changedFields } from '../../utils/changedFields';

type Save<Fields, Row> = (input: Fields & { id: string }) => { unwrap: () => Promise<Row> };

/**
 * Creates one row however often it is tried, by sending the same id. If a reply was lost and the
 * form was edited since, the server still has the first values, so the difference is sent too.
 */
export function useCreation<Fields extends object, Row>(
  create: Save<Fields, Row>,
  change: Save<Partial<Fields>, Row>,
): (fields: Fields) => Promise<Row> {
  const [id] = useState(() => uuid());
  const tries = useRef<Fields[]>([]);
  return async (fields) => {
    const earlier = [...tries.current];
    tries.current.push(fields);
    const row = await create({ ...fields, id }).unwrap();
    const wasEdited = earlier.some((tried) => Object.keys(changedFields(tried, fields)).length > 0);
    if (!wasEdited) return row;
    return change({ ...changedFields(row as Record<keyof Fields, unknown>, fields), id }).unwrap();
  };
}
