import { type NewWant, type Want, want } from '../../utils/contract/api/want';
import { wantDeleted, wantSaved } from '../wants/slice';
import { api, onReply } from './api';

const onQueryStarted = onReply<Want>(wantSaved);

export const wantsApi = api.injectEndpoints({
  endpoints: (build) => ({
    addWant: build.mutation<Want, NewWant>({
      query: (body) => ({ method: 'POST', path: '/wants', body, reply: want }),
      onQueryStarted,
    }),
    changeWant: build.mutation<Want, Pick<Want, 'id' | 'note'>>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/wants/${id}`, body, reply: want }),
      onQueryStarted,
    }),
    deleteWant: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/wants/${id}` }),
      onQueryStarted: onReply((_: null, id: string) => wantDeleted(id)),
    }),
  }),
});
