import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { api } from '../../../state/api/api';
import { peopleApi } from '../../../state/api/people';
import { topTenApi } from '../../../state/api/topTen';
import { vcrsApi } from '../../../state/api/vcrs';
import { useAppDispatch, useMe } from '../../../state/hooks';
import type { Copy } from '../../../utils/contract/copy';
import type { Profile } from '../../../utils/contract/people';
import { itemsOf } from '../../../utils/loadable';
import type { ScreenProps } from '../../../utils/routes';
import { TapeCard, useTapeGrid } from '../../tape/TapeCard';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded, Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useOnReturn } from '../../ui/useOnReturn';
import { ProfileHeader } from './ProfileHeader';
import { TopTenDisplay } from './TopTenDisplay';
import { VcrRow } from './VcrRow';

const NO_PAGES = { pages: [] };

function ProfileBody({
  profile,
  refetch,
}: {
  profile: Profile;
  refetch: () => unknown;
}): ReactElement {
  const navigation = useNavigation();
  const isOwn = profile.id === useMe().id;
  const shelfOwner = profile.shelf_visible ? profile.id : skipToken;
  const shelf = peopleApi.useShelfOfInfiniteQuery(shelfOwner);
  const topTen = topTenApi.useTopTenQuery(shelfOwner);
  const vcrs = vcrsApi.useVcrsInfiniteQuery(profile.id);
  const { columns, width } = useTapeGrid('reading');

  function open({ id, edition, movie }: Copy): void {
    if (isOwn) navigation.navigate('EditCopy', { copyId: id });
    else if (edition) navigation.navigate('Edition', { editionId: edition.id });
    else navigation.navigate('Movie', { movieId: movie.id });
  }
  const edit = (label: string, screen: 'TopTen' | 'Vcrs'): ReactElement | null =>
    isOwn ? (
      <Button kind="quiet" label={label} onPress={() => navigation.navigate(screen)} />
    ) : null;

  const header = (
    <>
      <ProfileHeader profile={profile} />
      {profile.shelf_visible && (
        <Section title="Top 10" action={edit('Edit Top 10', 'TopTen')}>
          <Loaded result={topTen}>
            {({ items }) =>
              items.length > 0 ? (
                <TopTenDisplay copies={items.map((entry) => entry.copy)} onOpen={open} />
              ) : (
                <Text tone="muted">
                  {isOwn
                    ? 'Show off the ten tapes you would save first. Choose Edit Top 10 to rank them.'
                    : 'No Top 10 yet.'}
                </Text>
              )
            }
          </Loaded>
        </Section>
      )}
      <Section title="VCRs" action={edit('Edit VCRs', 'Vcrs')}>
        <Loaded result={vcrs}>
          {() =>
            itemsOf(vcrs).length > 0 ? (
              itemsOf(vcrs).map((vcr) => <VcrRow key={vcr.id} vcr={vcr} />)
            ) : (
              <Text tone="muted">No VCRs listed.</Text>
            )
          }
        </Loaded>
        {vcrs.hasNextPage && <Button kind="quiet" label="More VCRs" onPress={vcrs.fetchNextPage} />}
      </Section>
      <Section title="Shelf">
        <View />
      </Section>
    </>
  );
  return (
    <PagedList
      result={
        profile.shelf_visible
          ? { ...shelf, refetch }
          : { currentData: NO_PAGES, isFetching: false, refetch }
      }
      keyOf={byId}
      columns={columns}
      header={header}
      row={(copy: Copy) => <TapeCard copy={copy} width={width} onOpen={open} />}
      empty={
        profile.shelf_visible ? (
          <Text tone="muted">No tapes yet.</Text>
        ) : (
          <Empty title="This shelf is private" text="Only friends can see it." />
        )
      }
    />
  );
}

function useProfileContent(userId: string): ReactElement {
  const dispatch = useAppDispatch();
  const result = peopleApi.useProfileQuery(userId);
  const refetch = (): unknown => dispatch(api.util.invalidateTags(['People', 'TopTen', 'Vcrs']));
  useOnReturn(refetch);
  return result.currentData ? (
    <ProfileBody profile={result.currentData} refetch={refetch} />
  ) : (
    <Pending result={result} />
  );
}

export function ProfileScreen({ route: { params } }: ScreenProps<'Profile'>): ReactElement {
  return (
    <Screen fixed title="Collector">
      {useProfileContent(params.userId)}
    </Screen>
  );
}

export function OwnProfileScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      fixed
      title="Profile"
      place="tab"
      actions={
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {useProfileContent(useMe().id)}
    </Screen>
  );
}
