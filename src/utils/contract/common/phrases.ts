export const joined = (...parts: (string | number | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const numeral = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${numeral(count)} ${count === 1 ? one : many}`;

export const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
