import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { api } from '../../../state/api/api';
import { useAppDispatch, useMe } from '../../../state/hooks';
import {
  type ShownProfile,
  useProfile,
  useShelfOf,
  useTopTenOf,
  useVcrsOf,
} from '../../../state/profile/profileHooks';
import { refreshShelf } from '../../../state/shelf/refresh';
import type { Copy } from '../../../utils/contract/api/copy';
import { itemsOf, type Loadable } from '../../../utils/loadable';
import type { ScreenProps } from '../../../utils/routes';
import { TapeCard, useTapeGrid } from '../../tape/TapeCard';
import { Button, IconButton } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { FailureNotice } from '../../ui/Notice';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded, Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useOnReturn } from '../../ui/useOnReturn';
import { ProfileHeader } from './ProfileHeader';
import { SafetyButtons } from './SafetyButtons';
import { TopTenDisplay } from './TopTenDisplay';
import { useOpenCopy } from './useOpenCopy';
import { VcrRow } from './VcrRow';

/** One part of a profile. When the whole profile has failed, its one notice speaks for all parts. */
function Part<Data>({
  result,
  hasFailed,
  children,
}: {
  result: Loadable<Data>;
  hasFailed: boolean;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (!hasFailed) return <Loaded result={result}>{children}</Loaded>;
  if (result.currentData !== undefined) return children(result.currentData);
  return <Text tone="muted">This needs a connection.</Text>;
}

function ProfileBody({
  profile,
  error,
  refetch,
}: {
  profile: ShownProfile;
  error: unknown;
  refetch: () => unknown;
}): ReactElement {
  const navigation = useNavigation();
  const isOwn = profile.id === useMe().id;
  const shelf = useShelfOf(profile);
  const topTen = useTopTenOf(profile);
  const vcrs = useVcrsOf(profile.id);
  const { columns, width } = useTapeGrid('reading');

  const open = useOpenCopy(isOwn);
  const edit = (label: string, screen: 'TopTen' | 'Vcrs'): ReactElement | null =>
    isOwn ? (
      <Button kind="quiet" label={label} onPress={() => navigation.navigate(screen)} />
    ) : null;

  const header = (
    <>
      <FailureNotice error={error} retry={refetch} />
      <ProfileHeader profile={profile} />
      {profile.shelf_visible && (
        <Section title="Top 10" action={edit('Edit Top 10', 'TopTen')}>
          <Part result={topTen} hasFailed={!!error}>
            {(copies) =>
              copies.length > 0 ? (
                <TopTenDisplay copies={copies} onOpen={open} />
              ) : (
                <Text tone="muted">
                  {isOwn
                    ? 'Show off the ten tapes you would save first. Choose Edit Top 10 to rank them.'
                    : 'No Top 10 yet.'}
                </Text>
              )
            }
          </Part>
        </Section>
      )}
      <Section title="VCRs" action={edit('Edit VCRs', 'Vcrs')}>
        <Part result={vcrs} hasFailed={!!error}>
          {() =>
            itemsOf(vcrs).length > 0 ? (
              itemsOf(vcrs).map((vcr) => <VcrRow key={vcr.id} vcr={vcr} />)
            ) : (
              <Text tone="muted">No VCRs listed.</Text>
            )
          }
        </Part>
        {vcrs.hasNextPage && (
          <Button kind="quiet" label="More VCRs" onPress={() => vcrs.fetchNextPage?.()} />
        )}
      </Section>
      <Section
        title="Shelf"
        action={
          !isOwn &&
          !!profile.copy_count && (
            <Button
              kind="quiet"
              label="Search this shelf"
              onPress={() => navigation.navigate('TheirShelf', { userId: profile.id })}
            />
          )
        }
      >
        <View />
      </Section>
    </>
  );
  return (
    <PagedList
      result={{ ...shelf, refetch, error: error && shelf.currentData ? undefined : shelf.error }}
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
  const result = useProfile(userId);
  const isOwn = userId === useMe().id;
  function refetch(): void {
    dispatch(api.util.invalidateTags(['People', 'TopTen', 'Vcrs']));
    if (isOwn) void dispatch(refreshShelf());
  }
  useOnReturn(refetch);
  return result.currentData ? (
    <ProfileBody profile={result.currentData} error={result.error} refetch={refetch} />
  ) : (
    <Pending result={result} />
  );
}

export function ProfileScreen({ route: { params } }: ScreenProps<'Profile'>): ReactElement {
  return (
    <Screen fixed title="Collector" actions={<SafetyButtons userId={params.userId} />}>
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
