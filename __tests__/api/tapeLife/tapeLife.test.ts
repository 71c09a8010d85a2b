import * as fc from 'fast-check';
import { test } from 'vitest';
import { seededRandom } from '../../../bench/measure';
import { signUp, signUpModerator } from '../../support/collectors';
import { SEEDED, serverForFile } from '../../support/serverForFile';
import { ACTIONS, type Choose } from './actions';
import { newWorld } from './world';

const { server } = await serverForFile();
const [moderator, contributor] = [await signUpModerator(server), await signUp(server)];

const OFTEN = ['sync', 'sync', 'add', 'identify', 'undo', 'undo'];
const step = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS), ...OFTEN),
  fc.nat(1),
  fc.noBias(fc.integer({ min: 1 })),
);
const numRuns = Number(process.env.TAPE_RUNS ?? 8);

test(
  'nothing that a collector said of a tape changes, unless they changed it',
  { timeout: numRuns * 20_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 80, maxLength: 80 }),
      async (steps) => {
        const world = await newWorld(server, moderator, contributor);
        for (const [at, [name, device, seed]] of steps.entries()) {
          const random = seededRandom(seed);
          const choose: Choose = (items) => items[Math.floor(random() * items.length)];
          try {
            await ACTIONS[at < 4 ? 'add' : name](world, world.devices[device], choose);
            await world.assertAsSaid();
          } catch (error) {
            throw new Error(`At step ${at}, ${name}`, { cause: error });
          }
        }
        for (const device of world.devices) await world.sync(device);
      },
    );
    await fc.assert(property, { ...SEEDED, numRuns, endOnFailure: true });
  },
);
