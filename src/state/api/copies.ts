import { type Copy, copy, type CopyChanges, type NewCopy } from '../../utils/contract/copy';
import { shelfEdited } from '../shelf/slice';
import { api, onReply } from './api';

const onQueryStarted = onReply((saved: Copy) => shelfEdited({ saved }));

export const copiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    addCopy: build.mutation<Copy, NewCopy>({
      query: (body) => ({ method: 'POST', path: '/copies', body, reply: copy }),
      onQueryStarted,
    }),
    changeCopy: build.mutation<Copy, CopyChanges & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/copies/${id}`, body, reply: copy }),
      onQueryStarted,
      invalidatesTags: ['TopTen'],
    }),
    deleteCopy: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', path: `/copies/${id}` }),
      onQueryStarted: onReply((_: null, deletedId: string) => shelfEdited({ deletedId })),
      invalidatesTags: ['TopTen'],
    }),
  }),
});
