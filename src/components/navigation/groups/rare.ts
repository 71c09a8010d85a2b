import { ChangesScreen } from '../../screens/changes/ChangesScreen';
import { DeletedScreen } from '../../screens/changes/DeletedScreen';
import { GradingRunScreen } from '../../screens/copy/GradingRunScreen';
import { ContributionsScreen } from '../../screens/editions/ContributionsScreen';
import { DistributorScreen } from '../../screens/editions/DistributorScreen';
import { EditEditionScreen } from '../../screens/editions/EditEditionScreen';
import { EditionScreen } from '../../screens/editions/EditionScreen';
import { NewEditionScreen } from '../../screens/editions/NewEditionScreen';
import { SuggestFixScreen } from '../../screens/editions/SuggestFixScreen';
import { IdentifyManyScreen } from '../../screens/identify/IdentifyManyScreen';
import { ImportPreviewScreen } from '../../screens/imports/ImportPreviewScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import { CatalogTitlesScreen } from '../../screens/moderation/CatalogTitlesScreen';
import { DecisionsScreen } from '../../screens/moderation/DecisionsScreen';
import { InviteScreen } from '../../screens/moderation/InviteScreen';
import { QueueScreen } from '../../screens/moderation/QueueScreen';
import { RepairScreen } from '../../screens/moderation/RepairScreen';
import { ReportScreen } from '../../screens/moderation/ReportScreen';
import { ReviewEditionScreen } from '../../screens/moderation/ReviewEditionScreen';
import { ReviewSuggestionScreen } from '../../screens/moderation/ReviewSuggestionScreen';
import { AddTitleScreen } from '../../screens/movies/AddTitleScreen';
import { EditTitleScreen } from '../../screens/movies/EditTitleScreen';
import { MyTitlesScreen } from '../../screens/movies/MyTitlesScreen';
import { ReviewScreen } from '../../screens/movies/ReviewScreen';
import { BlocksScreen } from '../../screens/people/BlocksScreen';
import { ConnectionsScreen } from '../../screens/people/ConnectionsScreen';
import { FriendRequestsScreen } from '../../screens/people/FriendRequestsScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { TheirShelfScreen } from '../../screens/profile/TheirShelfScreen';
import { VcrScreen } from '../../screens/profile/VcrScreen';
import { VcrsScreen } from '../../screens/profile/VcrsScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../../screens/shelf/StatisticsScreen';
import { WantScreen } from '../../screens/wants/WantScreen';
import { WantsScreen } from '../../screens/wants/WantsScreen';
import type { Group } from './group';

/** Screens that can wait until the shelf is showing. */
export const RARE: Group = {
  AddTitle: AddTitleScreen,
  MyTitles: MyTitlesScreen,
  EditTitle: EditTitleScreen,
  Review: ReviewScreen,
  GradingRun: GradingRunScreen,
  IdentifyMany: IdentifyManyScreen,
  Statistics: StatisticsScreen,
  Changes: ChangesScreen,
  Deleted: DeletedScreen,
  Wants: WantsScreen,
  Want: WantScreen,
  Edition: EditionScreen,
  NewEdition: NewEditionScreen,
  EditEdition: EditEditionScreen,
  SuggestFix: SuggestFixScreen,
  Repair: RepairScreen,
  CatalogTitles: CatalogTitlesScreen,
  Distributor: DistributorScreen,
  Contributions: ContributionsScreen,
  Moderation: QueueScreen,
  ReviewEdition: ReviewEditionScreen,
  ReviewSuggestion: ReviewSuggestionScreen,
  Decisions: DecisionsScreen,
  Report: ReportScreen,
  Invite: InviteScreen,
  Blocks: BlocksScreen,
  TheirShelf: TheirShelfScreen,
  Vcrs: VcrsScreen,
  Vcr: VcrScreen,
  People: PeopleScreen,
  FriendRequests: FriendRequestsScreen,
  Connections: ConnectionsScreen,
  Settings: SettingsScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
  Import: ImportScreen,
  ImportPreview: ImportPreviewScreen,
};
