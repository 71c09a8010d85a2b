export interface Config {
  tmdb: { token: string | null; baseUrl: string; imageUrl: string; logoFile: string | null };
}
