// Writes this release's sample backup, which every later release's tests must restore.
import { seedDemo } from '../server/commands/demoSeed';
import { buildApp } from '../server/app';
import { readConfig } from '../server/config';
import { backUp } from '../server/db/backup/backUp';
import { embeddedEngine, startPglite } from '../server/db/embedded/engine';
import { migrate } from '../server/db/migrate';
import { waysInto } from '../server/db/open';
import { VERSION } from '../server/version';

const { database, operator, close } = waysInto(await embeddedEngine(await startPglite()));
await operator.transaction(migrate);
const app = await buildApp({ config: readConfig({}), database });
await seedDemo(await app.listen({ host: '127.0.0.1', port: 0 }), operator);
await backUp(operator, `__tests__/fixtures/release-${VERSION}.vhsbackup`);
await app.close();
await close();
