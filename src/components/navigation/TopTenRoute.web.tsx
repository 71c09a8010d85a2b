import { type ReactElement, useEffect, useState } from 'react';
import { UNREACHABLE } from '../../utils/failure';
import type { ScreenProps } from '../../utils/routes';
import type * as Editor from '../screens/topTen/TopTenScreen';
import { Screen } from '../ui/Screen';
import { Pending } from '../ui/states';

/** The drag libraries are a third of the app's size, so a browser fetches them only for this. */
export function TopTenRoute(props: ScreenProps<'TopTen'>): ReactElement {
  const [editor, setEditor] = useState<typeof Editor>();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    import('../screens/topTen/TopTenScreen').then(setEditor, (reason: unknown) => {
      // A lost connection and a module that threw both end here.
      console.error(reason);
      setError(UNREACHABLE);
    });
  }, []);
  if (editor) return <editor.TopTenScreen {...props} />;
  return (
    <Screen title="Top 10">
      <Pending result={{ error, isFetching: false, refetch: () => location.reload() }} />
    </Screen>
  );
}
