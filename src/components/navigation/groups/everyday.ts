import { AddCopyScreen } from '../../screens/copy/AddCopyScreen';
import { EditCopyScreen } from '../../screens/copy/EditCopyScreen';
import { MovieScreen } from '../../screens/movies/MovieScreen';
import { SearchScreen } from '../../screens/movies/SearchScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ScanScreen } from '../../screens/scan/ScanScreen';
import { Tabs } from '../Tabs';
import type { Group } from './group';

/** What a collector needs in a shop. */
export const EVERYDAY: Group = {
  Tabs,
  Scan: ScanScreen,
  Search: SearchScreen,
  Movie: MovieScreen,
  AddCopy: AddCopyScreen,
  EditCopy: EditCopyScreen,
  Profile: ProfileScreen,
};
