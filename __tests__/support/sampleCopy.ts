import { randomUUID } from 'node:crypto';
import type { Copy } from '../../src/utils/contract/copy';

export function sampleCopy(title: string, fields: Partial<Copy> = {}): Copy {
  const grades = {
    grade_box: null,
    grade_sleeve: null,
    grade_label: null,
    grade_seal: null,
    grade_playback: null,
  };
  const details = {
    found_where: null,
    found_on: null,
    price_paid: null,
    notes: null,
    edition_hint: null,
  };
  const time = '2026-01-01T00:00:00.000Z';
  const movie = { id: randomUUID(), tmdb_id: null, title, release_year: null, poster_path: null };
  return {
    ...grades,
    ...details,
    id: randomUUID(),
    movie,
    edition: null,
    overall_grade: null,
    created_at: time,
    updated_at: time,
    ...fields,
  };
}
