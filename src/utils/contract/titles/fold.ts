// Most text has none of these, and takes the short way.
const NEEDS_CARE = /[&'`\u0080-\uffff]|[.*] ?[a-z]\b/i;
const ACCENTS = /[\u0300-\u036f]/g;
// Spelled out as ranges: every letter of any script is kept, and no engine feature is needed.
const MARKS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u00f7\u2000-\u2bff\u3000-\u303f\u30fb]+/g;
const APOSTROPHES = /['’‘`´ʼ]/g;
// The marks in "E.T." and "M*A*S*H", which are one word each.
const BETWEEN_INITIALS = /\b([a-z])(?:\*(?=[a-z]\b)|\.(?=[a-z]\b)|\. (?=[a-z]\.))/g;
const UNDECOMPOSED = /[ßæœøłđðþı]/g;
const SPELLED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Lower-case words with single spaces: no accents, apostrophes or punctuation, and & as "and". */
export function foldText(text: string): string {
  const letters = !NEEDS_CARE.test(text)
    ? text.toLowerCase()
    : text
        .replace(APOSTROPHES, '')
        .replace(/[¼½¾⅓⅔²³]/g, ' $&')
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(UNDECOMPOSED, (letter) => SPELLED[letter] ?? letter)
        .replace(BETWEEN_INITIALS, '$1')
        .replace(/&/g, ' and ');
  return letters.replace(MARKS, ' ').trim();
}

/** Folded text with no spaces, so that "VA 5048" and "va5048" are equal. */
export const squeeze = (text: string): string => foldText(text).replaceAll(' ', '');

/** "Thing, The" becomes "The Thing". */
export function articleFirst(title: string): string {
  return title.replace(/^(.+),\s*(the|an?)\s*$/i, '$2 $1');
}
