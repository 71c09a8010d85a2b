import { expect, test } from 'vitest';
import { approvedEdition, befriend, signUp, signUpModerator } from '../support/collectors';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

test('counts and averages are the same for every kind of viewer', async () => {
  const [star, moderator] = [await signUp(server), await signUpModerator(server)];
  const { id: edition_id, movie_id } = await approvedEdition(server, star);
  const viewers = { star, moderator };
  const reviews = {};
  for (const [at, name] of ['secretive', 'hiding', 'suspended', 'removed'].entries()) {
    const viewer = (viewers[name] = await signUp(server));
    await viewer.post('/copies', { edition_id, hidden: name === 'hiding' });
    await befriend(viewer, star);
    await viewer.post('/follows', { user_id: star.id });
    reviews[name] = await viewer.put(`/movies/${movie_id}/review`, { rating: 1 + 3 * at });
  }
  for (const name of ['stranger', 'blocking', 'blocked', 'reporting', 'friend'])
    viewers[name] = await signUp(server);
  const { secretive, blocking, blocked, reporting, friend, suspended } = viewers;
  await secretive.patch('/me', { shelf_public: false });
  await secretive.post('/suggestions', {
    target_type: 'edition',
    target_id: edition_id,
    proposed_changes: { big_box: true },
    reason: 'It is on the box.',
  });
  await befriend(friend, secretive);
  await blocking.post('/blocks', { user_id: secretive.id });
  await secretive.post('/blocks', { user_id: blocked.id });
  await reporting.post('/reports', {
    target_type: 'review',
    target_id: reviews.secretive.id,
    reason: 'Rude',
  });
  await moderator.post(`/moderation/reviews/${reviews.removed.id}/remove`, { note: 'Rude' });
  await moderator.post(`/moderation/users/${suspended.id}/suspend`, { note: 'Spam' });

  for (const [name, viewer] of Object.entries(viewers)) {
    const seen = {
      ...(await viewer.get(`/editions/${edition_id}`)),
      ...(await viewer.get(`/users/${star.id}`)),
      ...(await viewer.get(`/movies/${movie_id}`)),
      ...(await viewer.get(`/editions/${edition_id}/activity`)),
    };
    expect(seen, name).toMatchObject({
      owner_count: 2,
      friend_count: 3,
      follower_count: 3,
      review_count: 2,
      average_rating: 2.5,
      suggestions: [{}],
    });
  }
});
