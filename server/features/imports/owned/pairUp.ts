import { setImmediate } from 'node:timers/promises';
import { groupedBy } from '../../../../src/utils/contract/common/groups';
import { COPY_FIELDS } from '../../../../src/utils/contract/fields/copyFields';
import { EDITION_FIELDS } from '../../../../src/utils/contract/fields/editionFields';
import { namesOf } from '../../../../src/utils/contract/fields/fieldTable';
import { type Column, COLUMNS } from '../../../../src/utils/contract/fields/sheetColumns';
import { isSameBarcode } from '../../../../src/utils/contract/tapes/barcode';
import {
  isWithin,
  type Wording,
  wordingOf,
} from '../../../../src/utils/contract/tapes/editionDetails';
import { cellText, type SheetValues } from '../sheet/exportShelf';

/** What a row or a copy says of a tape. A blank or a default says nothing. */
export type Facts = Map<Column, string>;

const COMPARED: Column[] = [...namesOf({ ...EDITION_FIELDS, ...COPY_FIELDS }), 'edition_id'];
// Among the copies of one film, this many that are not the very same as a row are compared with it.
const MOST_COMPARED = 500;
const ROWS_IN_A_TURN = 100;

export function factsOf(values: SheetValues): Facts {
  const said = COMPARED.filter(
    (name) => ![cellText(COLUMNS[name].default as null), ''].includes(cellText(values[name])),
  );
  return new Map(said.map((name) => [name, cellText(values[name])]));
}

/** Folding is slow, and each text is compared with many. */
function comparer(): (row: Facts, copy: Facts) => boolean {
  const wordings = new Map<string, Wording>();
  const folded = (text: string): Wording =>
    wordings.get(text) ?? (wordings.set(text, wordingOf(text)).get(text) as Wording);

  function isSameFact(name: Column, one: string, other: string): boolean {
    if (one === other) return true;
    if (name === 'barcode') return isSameBarcode(one, other);
    if (COLUMNS[name].kind !== 'text') return false;
    const [a, b] = [folded(one), folded(other)];
    // Notes grow, and the catalog spells a company out.
    const mayBeLonger = name === 'notes' || name === 'distributor' || name === 'studio';
    return mayBeLonger ? isWithin(a, b) || isWithin(b, a) : a.squeezed === b.squeezed;
  }
  return (row, copy) => {
    for (const [name, value] of row)
      if (!isSameFact(name, value, copy.get(name) ?? value)) return false;
    return true;
  };
}

/**
 * Pairs as many rows as can be with copies that agree with them, one copy to a row. It answers for
 * each row whether it has one.
 */
export async function pairUp(rows: Facts[], copies: Facts[]): Promise<boolean[]> {
  const agree = comparer();
  const keyOf = (facts: Facts): string => JSON.stringify([...facts]);
  const unpaired = groupedBy(copies, (copy) => [keyOf(copy)]);
  const hasTwin = rows.map((row) => unpaired.get(keyOf(row))?.pop() !== undefined);

  const rest = [...unpaired.values()].flat();
  const fitting = new Map<string, Facts[]>();
  const holders = new Map<Facts, Facts[]>();
  const tried = new Set<Facts>();
  // A row that says little gives its copy up to one that has no other, if it can take another.
  function claim(choices: Facts[]): boolean {
    const taken =
      choices.find((copy) => !holders.has(copy)) ??
      choices.find(
        (copy) => !tried.has(copy) && tried.add(copy) && claim(holders.get(copy) as Facts[]),
      );
    if (taken) holders.set(taken, choices);
    return taken !== undefined;
  }
  function pair(row: Facts, index: number): boolean {
    if (hasTwin[index]) return true;
    if (holders.size === rest.length) return false;
    const key = keyOf(row);
    if (!fitting.has(key))
      fitting.set(
        key,
        rest.slice(0, MOST_COMPARED).filter((copy) => agree(row, copy)),
      );
    const isPaired = claim(fitting.get(key) as Facts[]);
    if (isPaired) tried.clear();
    return isPaired;
  }
  const paired = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_IN_A_TURN === ROWS_IN_A_TURN - 1) await setImmediate();
    paired.push(pair(row, index));
  }
  return paired;
}
