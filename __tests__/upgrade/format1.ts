// What only 0.1.0 could store: copies, editions and reviews of another collector's title.
import assert from 'node:assert/strict';
import { addCopies, apiClient, signUp, submitEdition } from '../support/collectors';
import { contains } from './expectations';

export async function write(url: string) {
  const [lender, borrower] = [await signUp({ url }, 'lender'), await signUp({ url }, 'borrower')];
  const [{ movie }] = await addCopies(lender, ['Buns of Steel']);
  await borrower.post('/copies', { movie_id: movie.id, grade_box: 4 });
  await borrower.post('/copies', {
    edition_id: (await submitEdition(borrower, { movie_id: movie.id })).id,
  });
  await borrower.put(`/movies/${movie.id}/review`, { rating: 3, body: 'Not mine.' });
  return { lender, borrower, borrowedId: movie.id };
}

export async function check(url: string, { lender, borrower: { token }, borrowedId }) {
  const borrower = apiClient(url, token);
  await apiClient(url, lender.token).patch(`/movies/${borrowedId}`, { title: 'Wedding 1991' });
  const movies = (await borrower.all('/shelf')).map(({ movie }) => movie);
  assert(contains(movies, [{ title: 'Buns of Steel' }, movies[0]]));
  assert.equal((await borrower.get(`/movies/${movies[0].id}`)).my_review.body, 'Not mine.');
}
