import { type ComponentType, useEffect, useReducer, useState } from 'react';
import { UNREACHABLE } from '../../../utils/failure';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import type { Group, GroupName } from './group';
import type * as Native from './screenIn';

const FETCH: Record<GroupName, () => Promise<Group>> = {
  everyday: async () => (await import('./everyday')).EVERYDAY,
  rare: async () => (await import('./rare')).RARE,
  topTen: async () => (await import('./topTen')).TOP_TEN,
};
const loaded: Partial<Record<GroupName, Group>> = {};

/** False if it could not be fetched. */
export async function loadGroup(group: GroupName): Promise<boolean> {
  // A lost connection and a module that threw both end here.
  loaded[group] ??= await FETCH[group]().catch((reason: unknown) => void console.error(reason));
  return loaded[group] !== undefined;
}

export const screenIn: typeof Native.screenIn = (group, name) =>
  function LateScreen(props: object) {
    const Ready = loaded[group]?.[name] as ComponentType<object> | undefined;
    const [, redraw] = useReducer(() => ({}), {});
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!Ready)
        void loadGroup(group).then((isHere) => (isHere ? redraw() : setError(UNREACHABLE)));
    }, [Ready]);
    if (Ready) return <Ready {...props} />;
    return (
      <Screen title="Loading" place={name === 'Tabs' ? 'first' : 'pushed'}>
        <Pending result={{ error, isFetching: false, refetch: () => location.reload() }} />
      </Screen>
    );
  };
