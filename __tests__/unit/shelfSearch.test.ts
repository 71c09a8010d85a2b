import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchShelf } from '../../src/utils/shelf/search';
import { sortCopies } from '../../src/utils/shelf/sorts';
import { sampleCopy } from '../support/sampleCopy';

function tape(title: string, release_year: number, edition_hint = {}, fields = {}) {
  const copy = sampleCopy(title, { edition_hint, ...fields });
  return { ...copy, movie: { ...copy.movie, release_year } };
}
const vestron = { distributor: 'Vestron Video', barcode: '028485223332', big_box: true };

const shelf = [
  tape('Eternal Evil', 1985, vestron),
  tape('Escape to Witch Mountain', 1975),
  tape('E.T. the Extra-Terrestrial', 1982),
  tape('Tron', 1982),
  ...['Rocky', 'Rocky III', 'Rocky IV', 'Rocky VI', 'Rocky V'].map((title) =>
    tape(title, 1990, vestron),
  ),
  tape('Halloween II', 1981, vestron),
  tape('Halloween III: Season of the Witch', 1982),
  tape('Friday the 13th Part III', 1982, vestron),
  tape('Friday the 13th Part 2', 1981),
  tape('Friday the 13th Part V: A New Beginning', 1985),
  tape('Ghostbusters II', 1989),
  tape('Ghostbusters', 1984),
  tape('Doctor Zhivago', 1965),
  tape('Dr. No', 1962),
  tape('Aliens', 1986),
  tape('Alien', 1979, { release_year: 1980, studio: 'Paramount' }),
  tape('Bambi', 1942, { variant_label: 'Black Diamond' }, { notes: 'Box 7' }),
  tape('Seven', 1995, { big_box: true }, { notes: 'Box 70, 7 dollars' }),
  tape('M*A*S*H', 1970, {}, { found_where: 'box 7' }),
  tape('となりのトトロ', 1988),
  tape('Paramount on Parade', 1930),
  tape(
    'Child’s Play',
    1988,
    {
      catalog_number: 'VA-5048',
      case_type: 'clamshell',
      extra_notes: 'Trailer reel',
    },
    { barcode: '028485150485', found_where: 'Église', notes: 'Sun-faded' },
  ),
];
const titlesFor = (query: string, copies = shelf) => {
  const { matches, nearMisses } = searchShelf(copies, query);
  const [found, near] = [matches, nearMisses].map((list) => list.map(({ movie }) => movie.title));
  return { found, near };
};

test.each([
  ['E.T.', ['E.T. the Extra-Terrestrial', 'Eternal Evil']],
  ['Tron', ['Tron']],
  ['Rocky V', ['Rocky V']],
  ['rocky 5', ['Rocky V']],
  ['halloween 3', ['Halloween III: Season of the Witch']],
  ['friday the 13th part II', ['Friday the 13th Part 2']],
  ['friday 5', ['Friday the 13th Part V: A New Beginning']],
  ['the ghostbusters', ['Ghostbusters', 'Ghostbusters II']],
  ['ghost busters 2', ['Ghostbusters II']],
  ['doctor no', ['Dr. No']],
  ['alien 1979', ['Alien']],
  ['alien (1980)', ['Alien']],
  ['paramount', ['Paramount on Parade', 'Alien']],
  ['black diamond', ['Bambi']],
  ['1980', ['Alien']],
  ['mash', ['M*A*S*H']],
  ['トトロ', ['となりのトトロ']],
  ['witch season', ['Halloween III: Season of the Witch']],
  ['halloween 2 vestron', ['Halloween II']],
])('"%s" finds %j, whatever the sort', (query, titles) => {
  for (const reversed of [false, true]) {
    expect(titlesFor(query, sortCopies(shelf, 'title', reversed)).found).toEqual(titles);
  }
});

test('a number stays with its word', () => {
  expect(titlesFor('box 7').found).toEqual(['Bambi', 'M*A*S*H']);
});

test.each([
  'childs',
  'CHILDSPLAY',
  'clamshell play',
  'va5048',
  'va 5048',
  '5048',
  '28485-15048',
  '0028485150485',
  'eglise',
  'sun faded',
  'trailer',
])('"%s" finds a tape by one of its fields', (query) => {
  expect(titlesFor(query).found).toEqual(['Child’s Play']);
});

test.each([
  ['rocky 2', 'Rocky III'],
  ['rocky ii', 'Rocky III'],
  ['friday the 13th part 4', 'Friday the 13th Part 2'],
  ['gostbusters', 'Ghostbusters'],
  ['haloween season', 'Halloween III: Season of the Witch'],
  ['alien 1999', 'Alien'],
])('"%s" is no match, and %s is a near miss', (query, title) => {
  expect(titlesFor(query)).toEqual({ found: [], near: expect.arrayContaining([title]) });
});

test('any title is found by itself, and by each start of it that ends no number early', async () => {
  const words = [
    'the',
    'a',
    'part',
    'and',
    'II',
    '2',
    '13th',
    'Dr.',
    'Doctor',
    'E.T.',
    'Léon',
    '&',
    'トトロ',
    '(x)',
    '1984',
    '$',
    'Night',
  ];
  const title = fc.oneof(
    fc
      .array(fc.constantFrom(...words), { minLength: 1, maxLength: 6 })
      .map((each) => each.join(' ')),
    fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => text.trim() !== ''),
  );
  await fc.assert(
    fc.property(title, (text) => {
      const copies = [...shelf, tape(text, 2000)];
      expect(titlesFor(text, copies).found).toContain(text);
    }),
    { seed: 1976, numRuns: 2000 },
  );
  for (const { movie } of shelf.filter(({ movie }) => !/\d|\b[IV]+\b/.test(movie.title))) {
    for (let length = 1; length <= movie.title.length; length++) {
      const start = movie.title.slice(0, length);
      expect(titlesFor(start).found, start).toContain(movie.title);
    }
  }
});
