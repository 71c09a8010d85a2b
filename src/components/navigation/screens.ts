import type { ComponentType } from 'react';
import type { ScreenParams, ScreenProps } from '../../utils/routes';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { TermsScreen } from '../screens/auth/TermsScreen';
import { AddCopyScreen } from '../screens/copy/AddCopyScreen';
import { EditCopyScreen } from '../screens/copy/EditCopyScreen';
import { GradingRunScreen } from '../screens/copy/GradingRunScreen';
import { ContributionsScreen } from '../screens/editions/ContributionsScreen';
import { DistributorScreen } from '../screens/editions/DistributorScreen';
import { EditEditionScreen } from '../screens/editions/EditEditionScreen';
import { EditionScreen } from '../screens/editions/EditionScreen';
import { NewEditionScreen } from '../screens/editions/NewEditionScreen';
import { SuggestFixScreen } from '../screens/editions/SuggestFixScreen';
import { IdentifyManyScreen } from '../screens/identify/IdentifyManyScreen';
import { ImportPreviewScreen } from '../screens/imports/ImportPreviewScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { CatalogTitlesScreen } from '../screens/moderation/CatalogTitlesScreen';
import { DecisionsScreen } from '../screens/moderation/DecisionsScreen';
import { InviteScreen } from '../screens/moderation/InviteScreen';
import { QueueScreen } from '../screens/moderation/QueueScreen';
import { RepairScreen } from '../screens/moderation/RepairScreen';
import { ReportScreen } from '../screens/moderation/ReportScreen';
import { ReviewEditionScreen } from '../screens/moderation/ReviewEditionScreen';
import { ReviewSuggestionScreen } from '../screens/moderation/ReviewSuggestionScreen';
import { AddTitleScreen } from '../screens/movies/AddTitleScreen';
import { EditTitleScreen } from '../screens/movies/EditTitleScreen';
import { MovieScreen } from '../screens/movies/MovieScreen';
import { MyTitlesScreen } from '../screens/movies/MyTitlesScreen';
import { ReviewScreen } from '../screens/movies/ReviewScreen';
import { SearchScreen } from '../screens/movies/SearchScreen';
import { BlocksScreen } from '../screens/people/BlocksScreen';
import { ConnectionsScreen } from '../screens/people/ConnectionsScreen';
import { FriendRequestsScreen } from '../screens/people/FriendRequestsScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TheirShelfScreen } from '../screens/profile/TheirShelfScreen';
import { VcrScreen } from '../screens/profile/VcrScreen';
import { VcrsScreen } from '../screens/profile/VcrsScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/shelf/StatisticsScreen';
import { WantScreen } from '../screens/wants/WantScreen';
import { WantsScreen } from '../screens/wants/WantsScreen';
import { TopTenRoute } from './TopTenRoute';

/** Each screen's address under `/app/`, and its component. */
export type Screens = {
  [Name in keyof ScreenParams]?: [path: string, ComponentType<ScreenProps<Name>>];
};

export const SIGNED_OUT: Screens = {
  SignIn: ['sign-in', SignInScreen],
  SignUp: ['sign-up', SignUpScreen],
  Terms: ['terms', TermsScreen],
  ResetPassword: ['reset-password', ResetPasswordScreen],
};

export const SIGNED_IN: Screens = {
  Scan: ['scan', ScanScreen],
  Search: ['search', SearchScreen],
  Movie: ['movies/:movieId', MovieScreen],
  AddTitle: ['titles/new', AddTitleScreen],
  MyTitles: ['titles', MyTitlesScreen],
  EditTitle: ['movies/:movieId/edit', EditTitleScreen],
  Review: ['movies/:movieId/review', ReviewScreen],
  AddCopy: ['movies/:movieId/add-copy', AddCopyScreen],
  EditCopy: ['copies/:copyId', EditCopyScreen],
  GradingRun: ['grading', GradingRunScreen],
  IdentifyMany: ['identify', IdentifyManyScreen],
  Statistics: ['statistics', StatisticsScreen],
  Wants: ['wants', WantsScreen],
  Want: ['wants/:wantId', WantScreen],
  Edition: ['editions/:editionId', EditionScreen],
  NewEdition: ['movies/:movieId/new-edition', NewEditionScreen],
  EditEdition: ['editions/:editionId/edit', EditEditionScreen],
  SuggestFix: ['editions/:editionId/suggest', SuggestFixScreen],
  Repair: ['movies/:movieId/repair/:kind', RepairScreen],
  CatalogTitles: ['moderation/titles', CatalogTitlesScreen],
  Distributor: ['distributor', DistributorScreen],
  Contributions: ['contributions', ContributionsScreen],
  Moderation: ['moderation', QueueScreen],
  ReviewEdition: ['moderation/editions/:id', ReviewEditionScreen],
  ReviewSuggestion: ['moderation/suggestions/:id', ReviewSuggestionScreen],
  Decisions: ['moderation/decisions', DecisionsScreen],
  Report: ['report/:target_type/:target_id', ReportScreen],
  Invite: ['moderation/invite', InviteScreen],
  Blocks: ['settings/blocks', BlocksScreen],
  Terms: ['terms', TermsScreen],
  Profile: ['users/:userId', ProfileScreen],
  TheirShelf: ['users/:userId/shelf', TheirShelfScreen],
  Vcrs: ['vcrs', VcrsScreen],
  Vcr: ['vcr', VcrScreen],
  People: ['people', PeopleScreen],
  FriendRequests: ['friends', FriendRequestsScreen],
  Connections: ['connections', ConnectionsScreen],
  Settings: ['settings', SettingsScreen],
  ChangePassword: ['settings/password', ChangePasswordScreen],
  DeleteAccount: ['settings/delete-account', DeleteAccountScreen],
  About: ['about', AboutScreen],
  Import: ['imports', ImportScreen],
  ImportPreview: ['imports/:importId', ImportPreviewScreen],
  TopTen: ['top-10', TopTenRoute],
};
