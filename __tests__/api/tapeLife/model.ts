// What a collector has said of each tape, kept with none of the server's code.

export const FIELDS = {
  notes: [null, 'Signed', 'Ex-rental'],
  location: [null, 'Attic', 'Box 7'],
  grade_box: [null, 3, 8],
  price_paid: [null, '0.00', '2.50'],
  mold: [false, true],
  tags: [[], ['a'], ['a', 'b'], ['b', 'c']],
};

/** Repairs and matches move a tape only among the films of one `family`. */
export interface Subject {
  family: string;
  details: Record<string, unknown>;
}

export interface Tape {
  fields: Record<string, unknown>;
  subject: Subject;
  barcode: string | null;
  isDeleted: boolean;
}

export interface Change {
  id: string;
  kind: 'import' | 'other';
  /** Null where the tape was on no shelf. */
  entries: Map<string, [before: Tape | null, after: Tape | null]>;
  isUndone?: boolean;
  takesBack?: boolean;
}

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);
export const retag = (tags, added, removed) => [
  ...new Set([...tags.filter((tag) => !removed.includes(tag)), ...added]),
];
const without = (tags, others) => tags.filter((tag) => !others.includes(tag));

/** The fields of `wanted` that differ from `expected`, wherever `present` still holds that. */
export function whereHeld(present, expected, wanted) {
  const fields = { ...present };
  for (const name of Object.keys(wanted)) {
    if (isEqual(present[name], expected[name])) fields[name] = wanted[name];
    else if (name === 'tags')
      fields.tags = retag(
        present.tags,
        without(wanted.tags, expected.tags),
        without(expected.tags, wanted.tags),
      );
  }
  return fields;
}

export class Model {
  tapes = new Map<string, Tape>();
  changes: Change[] = [];

  onShelf(id: string) {
    const tape = this.tapes.get(id);
    return tape && !tape.isDeleted ? tape : null;
  }

  /** Null deletes a tape. `touched` are those that the server changed in ways that this does not hold. */
  record(id: string, kind: Change['kind'], tapes: [string, Tape | null][], touched: string[] = []) {
    const change: Change = { id, kind, entries: new Map() };
    for (const [copy, after] of tapes) {
      const before = this.onShelf(copy);
      if (isEqual(before, after) && !touched.includes(copy)) continue;
      change.entries.set(copy, [before, after]);
      this.tapes.set(copy, after ?? { ...before!, isDeleted: true });
    }
    if (change.entries.size > 0) this.changes.push(change);
    return change;
  }

  erase(id: string) {
    this.tapes.delete(id);
    for (const { entries } of this.changes) entries.delete(id);
  }

  private later(change: Change) {
    return this.changes.slice(this.changes.indexOf(change) + 1);
  }

  private isChangedSince(change: Change, id: string) {
    return this.later(change).some(
      ({ entries, isUndone, takesBack }) => entries.has(id) && !isUndone && !takesBack,
    );
  }

  /** What an undo must leave. */
  undone(change: Change, isOnServer: (id: string, subject: Subject) => boolean) {
    const tapes: [string, Tape | null][] = [];
    for (const [id, [before, after]] of change.entries) {
      const present = this.onShelf(id);
      if (!after) tapes.push([id, { ...this.tapes.get(id)!, isDeleted: false }]);
      else if (!present) continue;
      else if (before) {
        const isLatest = !this.later(change).some(({ entries }) => entries.has(id));
        // After later changes this cannot tell whether the edition is the same, so it takes the server's word.
        const goesBack =
          isLatest || (isEqual(present.subject, after.subject) && isOnServer(id, before.subject));
        const subject =
          goesBack && !isEqual(before.subject, after.subject) ? before.subject : present.subject;
        tapes.push([
          id,
          { ...present, subject, fields: whereHeld(present.fields, after.fields, before.fields) },
        ]);
      } else if (this.isChangedSince(change, id)) continue;
      else if (change.kind === 'import') this.erase(id);
      else tapes.push([id, null]);
    }
    change.isUndone = true;
    return tapes;
  }
}
