import { expect, test } from 'vitest';
import { thisRelease } from '../../server/db/release';
import { addCopies, signUp } from '../support/collectors';
import { serverForFile, sqlAs } from '../support/serverForFile';

const { server } = await serverForFile();

test('a follow is listed for its two collectors alone, and only the follower ends it', async () => {
  const [me, fan, otherFan, idol] = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  for (const each of [fan, otherFan]) await each.post('/follows', { user_id: me.id });
  await me.post('/follows', { user_id: idol.id });
  const ids = async (path) => (await me.all(path)).map((user) => user.id);
  expect(await ids('/follows')).toEqual([idol.id]);
  expect(await ids('/follows?state=followers&limit=1')).toEqual([otherFan.id, fan.id]);
  expect((await me.get('/account/export.json')).following).toMatchObject([{ id: idol.id }]);

  await sqlAs(server, me)`delete from follows where follower_id = ${fan.id}`;
  expect(await me.get(`/users/${me.id}`)).toMatchObject({ follower_count: 2, following_count: 1 });
  expect(await fan.get(`/users/${me.id}`)).toMatchObject({ following_count: null });
  expect(await sqlAs(server, fan)`select follower_id from follows`).toEqual([
    { follower_id: fan.id },
  ]);
});

test('an @ before a name is passed over, and finds nobody by itself', async () => {
  const me = await signUp(server);
  expect(await me.all(`/users?q=@${me.username}`)).toMatchObject([{ id: me.id }]);
  expect(await me.all('/users?q=@')).toEqual([]);
});

async function rankerAndFollower() {
  const [ranker, follower] = [await signUp(server), await signUp(server)];
  await follower.post('/follows', { user_id: ranker.id });
  const [a, b] = await addCopies(ranker, ['Krull', 'Tremors']);
  await ranker.put('/top10', { copy_ids: [a.id, b.id] });
  return { ranker, follower, a, b };
}

test('a collector’s one Top 10 event moves to the top of the feed', async () => {
  const { ranker, follower, a, b } = await rankerAndFollower();
  await addCopies(ranker, ['Phantasm']);
  await ranker.put('/top10', { copy_ids: [b.id, a.id] });
  const [top, ...rest] = await follower.all('/feed');
  expect(top.movies).toMatchObject([{ title: 'Tremors' }, { title: 'Krull' }]);
  expect(rest.map((event) => event.type)).toEqual(Array(3).fill('copy_added'));
});

test('an upgrade keeps the newest of each collector’s stored Top 10 events', async () => {
  const { query } = server.operator;
  await Promise.all([rankerAndFollower(), rankerAndFollower()]);
  const events = () => query('select id from feed_events order by id');
  const before = await events();
  await query(`drop index one_top_ten_event;
    insert into feed_events (actor_id, type, subject_id, created_at)
    select actor_id, type, subject_id, created_at - days * interval '1 day'
    from feed_events, generate_series(1, 2) days where type = 'top10_changed'`);
  await query(thisRelease().migrations.find(({ name }) => name.includes('one_top_ten_event'))!.sql);
  expect(await events()).toEqual(before);
});
