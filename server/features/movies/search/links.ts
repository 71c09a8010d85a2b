export interface Link {
  tmdbId?: number;
  imdbId?: string;
}

export function readLink(text: string): Link | null {
  const imdbId = /\btt\d{7,10}\b/i.exec(text)?.[0].toLowerCase();
  const tmdbId = /themoviedb\.org\/(?:[\w-]+\/)?movie\/([1-9]\d{0,8})(?!\d)/i.exec(text)?.[1];
  if (imdbId) return { imdbId };
  return tmdbId ? { tmdbId: Number(tmdbId) } : null;
}
