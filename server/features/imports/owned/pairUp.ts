import { isSameBarcode } from '../../../../src/utils/contract/tapes/barcode';
import { COPY_FIELDS } from '../../../../src/utils/contract/fields/copyFields';
import { isSaidBy } from '../../../../src/utils/contract/tapes/editionDetails';
import { EDITION_FIELDS } from '../../../../src/utils/contract/fields/editionFields';
import { namesOf } from '../../../../src/utils/contract/fields/fieldTable';
import { squeeze } from '../../../../src/utils/contract/titles/fold';
import { groupedBy } from '../../../../src/utils/contract/common/groups';
import { type Column, COLUMNS } from '../../../../src/utils/contract/fields/sheetColumns';
import { cellText, type SheetValues } from '../sheet/exportShelf';

/** What a row or a copy says of a tape. A blank or a default says nothing. */
export type Facts = Map<Column, string>;

const COMPARED: Column[] = [...namesOf({ ...EDITION_FIELDS, ...COPY_FIELDS }), 'edition_id'];
// Among the copies of one film, this many that are not the very same as a row are compared with it.
const MOST_COMPARED = 500;

export function factsOf(values: SheetValues): Facts {
  const said = COMPARED.filter(
    (name) => ![cellText(COLUMNS[name].default as null), ''].includes(cellText(values[name])),
  );
  return new Map(said.map((name) => [name, cellText(values[name])]));
}

function isSameFact(name: Column, one: string, other: string): boolean {
  if (one === other) return true;
  if (name === 'barcode') return isSameBarcode(one, other);
  if (COLUMNS[name].kind !== 'text') return false;
  // Notes grow, and the catalog spells a company out.
  const mayBeLonger = name === 'notes' || name === 'distributor' || name === 'studio';
  return mayBeLonger
    ? isSaidBy(one, other) || isSaidBy(other, one)
    : squeeze(one) === squeeze(other);
}

function agree(row: Facts, copy: Facts): boolean {
  for (const [name, value] of row)
    if (!isSameFact(name, value, copy.get(name) ?? value)) return false;
  return true;
}

/**
 * Pairs as many rows as can be with copies that agree with them, one copy to a row. It answers for
 * each row whether it has one.
 */
export function pairUp(rows: Facts[], copies: Facts[]): boolean[] {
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
  return rows.map((row, index) => {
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
  });
}
