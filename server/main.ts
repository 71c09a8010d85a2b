#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { commandFor, COMMANDS } from './commands/commandTable';
import { demo } from './commands/demo';
import { operating } from './commands/operations';
import { serve } from './commands/serve';
import { printable } from './commands/terminal';
import { readConfig } from './config';
import { explain, OperatorError } from './operatorError';
import { VERSION } from './version';

const HELP = `Usage: vhs-tracker <command>

  serve                        Migrate the database, then serve the API and the browser app
  demo                         Serve sample collectors from a throw-away database
${COMMANDS.map(({ usage, does }) => `  ${usage.padEnd(29)}${does}`).join('\n')}

Settings, from the environment or a .env file in this folder:

  HOST, PORT             Where to listen (127.0.0.1, 3000)
  PUBLIC_URL             The address that phones use, printed at the start with a QR code
  DATA_DIR               Where the embedded database lives (your user data folder)
  DATABASE_URL           A PostgreSQL server to use instead
  DATABASE_POOL_SIZE     Connections to it for each process (10)
  BACKUPS_TO_KEEP        Daily backups of the embedded database (7)
  TMDB_TOKEN             TMDB's API key or read access token, for film search and posters
  TMDB_LOGO_FILE         TMDB's logo as a PNG, for the About screen
  RATE_LIMIT_PER_MINUTE  Requests from one address (1200; 0 turns limits off)
  TRUST_PROXY            Addresses or ranges of your reverse proxies, or none (this machine)
  SIGN_UP                open, or invite to need a code (open)
  CONTACT                How to reach you, shown in the app
  RULES_FILE             Your own community rules, as plain text
  TERMS_FILE             Your own terms
  PRIVACY_FILE           Your own privacy notice
  LOG_LEVEL              silent, error, warn or info (warn)`;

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
  const command = commandFor(args);
  if (!command) throw new OperatorError(words ? `"${words}" is not a command.\n\n${HELP}` : HELP);
  console.log(
    printable(await operating(config, (run) => command.work(run, args.at(-1) as string))),
  );
}

try {
  await main(process.argv.slice(2));
  process.exit(0);
} catch (error) {
  const isExpected = error instanceof OperatorError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? printable(explain(error)) : error);
  process.exit(1);
}
