import { expect, test } from 'vitest';
import { perform } from '../../server/commands/operations';
import {
  approvedEdition,
  type Collector,
  signUp,
  signUpModerator,
  submitEdition,
} from '../support/collectors';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();
const [author, moderator, former] = [
  await signUpModerator(server),
  await signUpModerator(server),
  await signUpModerator(server),
];
const stranger = await signUp(server);
await perform({ name: 'user', act: 'remove moderator', who: former.username }, server.operator);

const ITEMS = {
  edition: () => submitEdition(author),
  suggestion: async () => {
    const { id: target_id } = await approvedEdition(server, stranger);
    return author.post('/suggestions', {
      target_type: 'edition',
      target_id,
      proposed_changes: { big_box: true },
      reason: 'It is a big box.',
    });
  },
};
const outcome = (running: Promise<unknown>) =>
  running.then(
    () => 'done',
    ({ code }) => code,
  );

test.each([
  ['edition', 'approved'],
  ['edition', 'rejected'],
  ['suggestion', 'approved'],
  ['suggestion', 'rejected'],
])(
  'an %s is %s once, by another moderator, on the version that they saw',
  async (kind, verdict) => {
    const { id, version } = await ITEMS[kind]();
    const decide = (who: Collector, seen = version, note = 'A note') =>
      outcome(
        kind === 'edition'
          ? sqlAs(
              server,
              who,
            )`select decide_edition(${id}, ${verdict}, ${seen}, ${note}, '{}', null)`
          : sqlAs(server, who)`select decide_suggestion(${id}, ${verdict}, ${seen}, ${note})`,
      );
    for (const who of [author, stranger, former]) expect(await decide(who)).toBe('VH403');
    expect(await decide(moderator, version + 1)).toBe('VH409');
    if (verdict === 'rejected') expect(await decide(moderator, version, ' \n')).toBe('VH400');
    expect([await decide(moderator), await decide(moderator)]).toEqual(['done', 'VH409']);

    const [decision] = await sqlAs(
      server,
      moderator,
    )`select id from decisions where ${id} in (edition_id, suggestion_id)`;
    const takeBack = (who: Collector) =>
      outcome(sqlAs(server, who)`select take_back(${decision.id})`);
    for (const who of [author, stranger, former]) expect(await takeBack(who)).toBe('VH403');
    expect([await takeBack(moderator), await takeBack(moderator)]).toEqual(['done', 'VH409']);
    expect(await sqlAs(server, former)`select from decisions`).toEqual([]);
  },
);
