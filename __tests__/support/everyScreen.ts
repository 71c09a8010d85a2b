import { DEMO_PASSWORD, seedDemo } from '../../server/commands/demoSeed';
import { addCopies, apiClient, type SeedTarget } from './collectors';
import type { TestServer } from './server';

async function signInAs(server: SeedTarget, name: string) {
  const session = await apiClient(server.url).post('/auth/login', {
    email: `${name}@example.com`,
    password: DEMO_PASSWORD,
  });
  return { ...session, ...apiClient(server.url, session.token) };
}

/** Seeds the demo, and gives every signed-in screen's address with some text that shows it is ready. */
export async function everyScreen(server: TestServer) {
  await seedDemo(server.url, server.operator);
  const [user, friend] = [
    await signInAs(server, 'sample_collector'),
    await signInAs(server, 'sample_friend'),
  ];
  await server.operator.query('update users set is_moderator = true where id = $1', [user.user.id]);
  const [own, , , copy] = await user.all('/shelf');
  await user.delete(`/copies/${(await addCopies(user, ['Taped over']))[0].id}`);
  const { id: twin } = (await friend.all('/me/editions'))[0];
  const [suggestion] = await friend.all('/me/suggestions');
  const { id: editionId, movie_id: movieId } = suggestion.edition;
  const upload = await fetch(`${server.url}/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}` },
    body: 'Title,Year,Price\nKrull,1983,"1,299"\nCritter,,2\nStep Aerobics,,\n',
  });

  const screens = {
    shelf: ['', '21 tapes'],
    grading: ['grading', 'Grading 1 of'],
    identify: ['identify', 'Yours:'],
    statistics: ['statistics', 'Decades'],
    changes: ['changes', 'Deleted Taped over'],
    deleted: ['deleted', 'Taped over'],
    wants: ['wants', 'The Hidden'],
    want: [`wants/${(await user.all('/wants'))[0].id}`, 'Any edition'],
    'their-shelf': [`users/${friend.user.id}/shelf`, 'The Hidden'],
    feed: ['feed', 'rated The Thing'],
    profile: ['me', 'No.1'],
    collector: [`users/${friend.user.id}`, 'No.1'],
    scan: ['scan', 'Type the code'],
    search: ['search?query=the', 'The Stuff'],
    movie: [`movies/${movieId}`, 'A sample review'],
    review: [`movies/${movieId}/review`, 'not the tape'],
    'add-title': ['titles/new', 'workouts'],
    'edit-title': [`movies/${own.movie.id}/edit`, 'Match to'],
    titles: ['titles', 'Trancers'],
    'add-copy': [`movies/${movieId}/add-copy?editionId=${editionId}`, 'You own'],
    'edit-copy': [`copies/${copy.id}`, 'Playback'],
    edition: [`editions/${editionId}`, 'Pending suggestions'],
    'new-edition': [`movies/${movieId}/new-edition`, 'Catalog number'],
    'edit-edition': [`editions/${own.edition.id}/edit`, 'Catalog number'],
    'suggest-fix': [`editions/${editionId}/suggest`, 'Catalog number'],
    repair: [`movies/${movieId}/repair/edition_retire?editionId=${editionId}`, 'This affects'],
    'catalog-titles': ['moderation/titles', 'Chopping Mall'],
    distributor: ['distributor?name=Sample%20Video', 'You own'],
    contributions: ['contributions', 'Waiting for'],
    queue: ['moderation', 'Chopping Mall'],
    'review-edition': [`moderation/editions/${twin}`, 'Possible duplicate'],
    'review-suggestion': [`moderation/suggestions/${suggestion.id}`, 'Proposed'],
    decisions: ['moderation/decisions', 'another moderator is needed'],
    'top-ten': ['top-10', 'Repo Man'],
    vcrs: ['vcrs', 'HR-100'],
    vcr: ['vcr', 'Brand'],
    people: ['people', 'Who are you looking for'],
    friends: ['friends', 'No requests'],
    connections: ['connections?tab=following', 'sample_'],
    settings: ['settings', 'Sign out'],
    password: ['settings/password', 'Current password'],
    'delete-account': ['settings/delete-account', 'Export your data'],
    report: [`report/user/${friend.user.id}`, 'never told'],
    invite: ['moderation/invite', 'nobody needs one'],
    blocks: ['settings/blocks', 'blocked nobody'],
    terms: ['terms', 'Be civil'],
    about: ['about', 'not endorsed, certified'],
    import: ['imports', 'not imported yet'],
    'import-preview': [`imports/${(await upload.json()).id}`, 'No film has quite'],
  };
  return {
    user,
    screens: Object.entries(screens).map(([name, [path, text]]) => ({ name, path, text })),
  };
}
