import type { Details } from '../tapes/editionDetails';
import { foldText } from './fold';
import { type TitleKeys, titleKeys } from './titleKeys';
import { type Reading, reading, splitYear } from './titleQuery';

/** A reading with words about the tape set aside, as in "Die Hard (VHS, widescreen)". */
export interface LooseReading extends Reading {
  /** What those words said. */
  details: Details;
  /** Nothing that was set aside could belong to a title, as "Uncut" does to "Uncut Gems". */
  isPlain: boolean;
}

type Peeled = Omit<LooseReading, keyof TitleKeys>;
type End = 'start' | 'end';

const CARRIER = '(?:(?:video ?)?(?:tapes?|cassettes?)|videos?|movie|film|format)';
const SET =
  '(?:(?:\\d|two|three)[- ](?:vhs[- ])?(?:tapes?|vhs|videos?|cassettes?)[- ](?:box(?:ed)? )?set|\\d tapes)';
const SELLING = '(?:brand new|new|used|rare|oop|vintage|original|tested)';
// The shortest first, so that "VHS Movie Crazy" is tried as "Movie Crazy" before "Crazy".
const FORMATS: Record<End, string[]> = {
  start: [`(?:${SELLING} )*vhs`, `(?:${SELLING} )*vhs(?: ${CARRIER})+`],
  end: [`vhs(?:[ ,]+(?:${CARRIER}|${SELLING}|pal))*`, `on vhs(?: ${CARRIER})*`],
};

const KINDS_OF_EDITION =
  "special|collector['’]?s?['’]?|limited|deluxe|platinum|gold|ultimate|extended|uncut|unrated|restored|remastered|theatrical|wide ?screen|full ?screen|letterbox(?:ed)?|commemorative|(?:\\d+th )?anniversary|director['’]?s";

/** Each phrase, and what it says. One that says nothing else becomes the variant. */
const PHRASES: [string, Details?][] = [
  ['clam ?shell(?: case)?', { case_type: 'clamshell' }],
  ['slip ?(?:case|cover|sleeve)', { case_type: 'slipcase' }],
  ['big ?box', { big_box: true }],
  ['(?:(?:ex|former)[- ]?)?rental(?: copy)?', { market: 'rental' }],
  ['(?:promo )?screener(?: copy)?', { screener: true }],
  ['hi[- ]?fi(?: stereo)?', { hifi_stereo: true }],
  [`(?:the )?(?:(?:${KINDS_OF_EDITION}) )+(?:edition|version|cut|ed\\.?)`],
  ['\\d+th anniversary|wide ?screen|full ?screen|letterbox(?:ed)?|pan (?:and|&) scan'],
  ['unrated|uncut|(?:digitally )?(?:re)?mastered|thx|colou?ri[sz]ed|subtitled|dubbed|promo'],
  ['ntsc', { video_standard: 'ntsc' }],
  ['secam', { video_standard: 'secam' }],
  ['black diamond(?: classics?| edition)?|(?:masterpiece|gold classic) collection'],
  [`(?:(?:brand )?new,? )?(?:(?:factory|still) )?sealed|${SET}`],
];

const GAP = '[\\s,;:|/()[\\]–—-]';
const patternAt = (end: End, phrase: string): RegExp =>
  new RegExp(
    end === 'start'
      ? `^[([]?(?<words>${phrase})(?<gap>${GAP}+)(?<title>.+)$`
      : `^(?<title>.+?)(?<gap>${GAP}+)(?<words>${phrase})[)\\].!]*$`,
    'i',
  );

function rulesAt(end: End): { pattern: RegExp; says?: Details; isFormat?: boolean }[] {
  return [
    ...FORMATS[end].map((phrase) => ({
      pattern: patternAt(end, phrase),
      says: {},
      isFormat: true,
    })),
    ...PHRASES.map(([phrase, says]) => ({ pattern: patternAt(end, phrase), says })),
  ];
}
const RULES = { start: rulesAt('start'), end: rulesAt('end') };
const MOST_LAYERS = 6;

/** A bracket that the gap took along is closed again. */
const balanced = (title: string): string => (/\([^)]*$/.test(title) ? `${title})` : title);

function withoutPhrase(from: Peeled, end: End): Peeled[] {
  return RULES[end].flatMap(({ pattern, says, isFormat = false }) => {
    const { title, words = '', gap = '' } = pattern.exec(from.title)?.groups ?? {};
    if (!title || foldText(title) === '') return [];
    const said = isFormat
      ? words.match(new RegExp(`\\b(?:${SELLING}|pal)\\b`, 'gi'))?.join(' ')
      : !says && words;
    const variant_label = [said, from.details.variant_label].filter(Boolean).join(', ');
    const details = { ...from.details, ...says, ...(variant_label && { variant_label }) };
    return {
      ...from,
      title: balanced(title),
      details,
      isPlain: isFormat || /\S/.test(gap.replace(/^-$/, '')),
    };
  });
}

function withoutYear(from: Peeled, end: End): Peeled[] {
  const dated = from.year === null ? splitYear(from.title) : null;
  if (!dated || from.title.startsWith(dated.title) !== (end === 'end')) return [];
  return [{ ...from, ...dated, isPlain: /[^\d\s]/.test(from.title.replace(dated.title, '')) }];
}

/** The text, and what is left as each phrase or year comes off one end of it. */
function layers(from: Peeled, end: End): Peeled[] {
  const found = [from];
  for (let depth = 0; depth < MOST_LAYERS; depth++) {
    const last = found.at(-1) as Peeled;
    const phrases = withoutPhrase(last, end).sort((a, b) => b.title.length - a.title.length);
    const next = phrases.length > 0 ? phrases : withoutYear(last, end);
    if (next.length === 0) break;
    found.push(...next);
  }
  return found;
}

/** Every way to read a title as people write it. It starts with the text itself, and grows shorter. */
export function readLoosely(text: string): LooseReading[] {
  const whole = {
    title: text.replace(/\s+/g, ' '),
    year: null,
    details: {},
    isPlain: true,
  };
  return layers(whole, 'start')
    .flatMap((start) =>
      layers(start, 'end').map((each) => ({ ...each, isPlain: each.isPlain && start.isPlain })),
    )
    .sort((a, b) => b.title.length - a.title.length)
    .map((each) => ({ ...titleKeys(each.title), ...each }));
}

/** The one reading of a title that is known to be exact. */
export const readExactly = (title: string): LooseReading[] => [
  { ...reading(title, null), details: {}, isPlain: true },
];

/** The title with no words that are plainly about the tape. */
export const plainest = (readings: LooseReading[]): LooseReading =>
  readings.filter(({ isPlain }) => isPlain).at(-1) as LooseReading;

/** "They Live", from "John Carpenter's They Live". */
export const afterName = (title: string): string =>
  /^(?:\S+ ){0,2}\S+['’]s (.+)$/.exec(title)?.[1] ?? '';

/** The parts between a title's brackets, dashes and colons, any of which may be the film. */
export function titleParts(title: string): string[] {
  const parts = title.split(
    /[()[\]/]|\s[-–—]+\s?|[-–—]\s|:|#\s?\d+|\bvhs\b(?: (?:tape|video|movie)\b)?|\b(?:starring|with|featuring)\b/i,
  );
  return [...parts, afterName(parts[0] ?? '')]
    .map((part) => part.trim())
    .filter((part) => part !== title && foldText(part) !== '');
}
