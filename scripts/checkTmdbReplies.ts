// Parses a folder of recorded TMDB replies, and fails if any film in them is lost.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { filmReply, findReply, searchReply } from '../server/tmdb/replies';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run check:tmdb-replies -- FOLDER');

/** How many films the reply has, and how many were read. */
function count(reply: Record<string, unknown[] | undefined>): [number, number] {
  if (reply.results) return [reply.results.length, searchReply.parse(reply).films.length];
  if (reply.movie_results) return [reply.movie_results.length, findReply.parse(reply).length];
  // Errors and the configuration hold no film, and must not pass for one.
  return [reply.title ? 1 : 0, filmReply.safeParse(reply).success ? 1 : 0];
}

for (const name of readdirSync(folder).filter((file) => file.endsWith('.json'))) {
  const [present, read] = count(JSON.parse(readFileSync(join(folder, name), 'utf8')));
  console.log(`${name}: ${read} of ${present} films`);
  if (read !== present) process.exitCode = 1;
}
