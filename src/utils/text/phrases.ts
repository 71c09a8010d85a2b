export const joined = (...parts: (string | number | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${String(count).replace(/\B(?=(\d{3})+$)/g, ',')} ${count === 1 ? one : many}`;
