import { randomUUID } from 'node:crypto';
import type { Copy } from '../../src/utils/contract/api/copy';
import { COPY_FIELDS } from '../../src/utils/contract/fields/copyFields';
import { columnOf } from '../../src/utils/contract/fields/fieldTable';

export function sampleCopy(title: string, fields: Partial<Copy> = {}): Copy {
  const time = '2026-01-01T00:00:00.000Z';
  const movie = { id: randomUUID(), tmdb_id: null, title, release_year: null, poster_path: null };
  return {
    ...columnOf(COPY_FIELDS, 'default'),
    edition_hint: null,
    id: randomUUID(),
    movie,
    edition: null,
    overall_grade: null,
    created_at: time,
    updated_at: time,
    ...fields,
  };
}
