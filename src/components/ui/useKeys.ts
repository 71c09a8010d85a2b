/** Answers whether it took the key, which then does nothing else. */
export type OnKey = (key: string) => boolean;

/** Hears a desk's keyboard. A phone gives keys only to text fields. */
export function useKeys(_onKey: OnKey): void {}
