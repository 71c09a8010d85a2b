import type { ReactElement } from 'react';
import type { ScreenProps } from '../../utils/routes';
import { TopTenScreen } from '../screens/topTen/TopTenScreen';

export function TopTenRoute(props: ScreenProps<'TopTen'>): ReactElement {
  return <TopTenScreen {...props} />;
}
