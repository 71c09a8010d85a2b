import { TopTenScreen } from '../../screens/topTen/TopTenScreen';
import type { Group } from './group';

/** The drag libraries are a third of the app’s size. */
export const TOP_TEN: Group = {
  TopTen: TopTenScreen,
};
