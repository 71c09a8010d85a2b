import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Me } from '../../utils/contract/api/account';
import type { Copy } from '../../utils/contract/api/copy';
import type { Profile } from '../../utils/contract/api/people';
import type { Vcr } from '../../utils/contract/api/vcr';
import { type Loadable, type LoadablePages, onePage } from '../../utils/loadable';
import { peopleApi } from '../api/people';
import { topTenApi } from '../api/topTen';
import { vcrsApi } from '../api/vcrs';
import { useAppSelector, useMe } from '../hooks';
import type { OwnProfile } from './ownProfile';
import { accountId } from '../account/session';
import { useShelf } from '../shelf/useShelf';

/** The counts are null on a device that has never fetched them. */
export type ShownProfile = Omit<Profile, 'friend_count' | 'follower_count'> &
  Record<'friend_count' | 'follower_count', number | null>;

/** What the device holds of a profile. Undefined for anybody else's. */
const useKept = (userId: string): OwnProfile | undefined =>
  useAppSelector((state) => (userId === accountId(state) ? state.ownProfile : undefined));

const profileOf = ({ id, username, shelf_public }: Me, last?: Profile): ShownProfile => ({
  copy_count: null,
  friend_count: null,
  follower_count: null,
  following_count: null,
  ...last,
  id,
  username,
  shelf_public,
  shelf_visible: true,
  friendship: 'none',
  following: false,
});

export function useProfile(userId: string): Loadable<ShownProfile> {
  const result = peopleApi.useProfileQuery(userId);
  const [me, kept, shelf] = [useMe(), useKept(userId), useShelf()];
  if (!kept) return result;
  const own = profileOf(me, kept.profile);
  return {
    ...result,
    currentData: { ...own, copy_count: shelf.currentData?.length ?? own.copy_count },
  };
}

export function useShelfOf({ id, shelf_visible }: ShownProfile): LoadablePages<Copy> {
  const isOwn = id === useMe().id;
  const own = useShelf();
  const theirs = peopleApi.useShelfOfInfiniteQuery(shelf_visible && !isOwn ? { id } : skipToken);
  if (isOwn) return { ...own, currentData: onePage(own.currentData) };
  return shelf_visible ? theirs : { ...theirs, currentData: onePage([]), error: undefined };
}

export function useTopTenOf({ id, shelf_visible }: ShownProfile): Loadable<Copy[]> {
  const result = topTenApi.useTopTenQuery(shelf_visible ? id : skipToken);
  const keptIds = useKept(id)?.topTenIds;
  const shelf = useShelf().currentData;
  const kept = useMemo(
    () => shelf && keptIds?.flatMap((copyId) => shelf.find((copy) => copy.id === copyId) ?? []),
    [keptIds, shelf],
  );
  return { ...result, currentData: result.currentData?.items.map(({ copy }) => copy) ?? kept };
}

export function useVcrsOf(userId: string): LoadablePages<Vcr> {
  const result = vcrsApi.useVcrsInfiniteQuery(userId);
  const kept = useKept(userId)?.vcrs;
  return { ...result, currentData: result.currentData ?? onePage(kept) };
}
