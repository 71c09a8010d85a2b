import { writeFile } from 'node:fs/promises';
import { embeddedEngine, startPglite } from '../server/db/embedded/engine';
import { migrate } from '../server/db/migrate';
import { waysInto } from '../server/db/open';
import { databaseTypes, TYPES_FILE } from './databaseTypes';

const { operator, close } = waysInto(await embeddedEngine(await startPglite()));
await operator.transaction(migrate);
await writeFile(TYPES_FILE, await databaseTypes(operator.query));
await close();
