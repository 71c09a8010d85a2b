#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { VERSION } from './version';
import { demo } from './commands/demo';
import { type Operation, runOperation } from './commands/operations';
import { serve } from './commands/serve';
import { readConfig } from './config';
import { OperatorError } from './operatorError';

const HELP = `Usage: vhs-tracker <command>

  serve                        Migrate the database, then serve the API and the browser app
  demo                         Serve sample collectors from a throw-away database
  moderator add <username>     Let a collector review editions and suggestions
  moderator remove <username>  Take that away
  moderator list               Show the moderators
  reset-password <username>    Print a one-time code for setting a new password
  backup <file>                Write everything to one portable file
  restore <file>               Load such a file into an empty database

Settings, from the environment or a .env file in this folder:

  HOST, PORT             Where to listen (127.0.0.1, 3000)
  DATA_DIR               Where the embedded database lives (your user data folder)
  DATABASE_URL           A PostgreSQL server to use instead
  DATABASE_POOL_SIZE     Connections to it for each process (10)
  BACKUPS_TO_KEEP        Daily backups of the embedded database (7)
  TMDB_TOKEN             TMDB's API key or read access token, for film search and posters
  TMDB_LOGO_FILE         TMDB's logo as a PNG, for the About screen
  RATE_LIMIT_PER_MINUTE  Requests from one address (1200; 0 turns limits off)
  TRUST_PROXY            Addresses or ranges of your reverse proxies (none)
  LOG_LEVEL              silent, error, warn or info (warn)`;

function operationFor([command, first, second, ...extra]: string[]): Operation | null {
  if (!first || extra.length > 0) return null;
  if (command === 'moderator' && second && (first === 'add' || first === 'remove')) {
    return { name: `${first} moderator`, username: second };
  }
  if (second) return null;
  if (command === 'moderator' && first === 'list') return { name: 'list moderators' };
  if (command === 'reset-password') return { name: 'reset password', username: first };
  if (command === 'backup' || command === 'restore') return { name: command, file: resolve(first) };
  return null;
}

async function main(args: string[]): Promise<void> {
  if (args.some((arg) => arg === '--help' || arg === '-h')) return console.log(HELP);
  if (args[0] === '--version') return console.log(VERSION);

  // Data and backups are for their owner's eyes only.
  process.umask(0o077);
  if (existsSync('.env')) process.loadEnvFile();
  const config = readConfig(process.env);

  const words = args.join(' ');
  if (words === 'serve') return serve(config);
  if (words === 'demo') return demo(config);
  const operation = operationFor(args);
  if (!operation) throw new OperatorError(words ? `"${words}" is not a command.\n\n${HELP}` : HELP);
  console.log(await runOperation(operation, config));
}

try {
  await main(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  const isExpected = error instanceof OperatorError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
