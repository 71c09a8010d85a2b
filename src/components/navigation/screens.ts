import type { ComponentType } from 'react';
import type { ScreenParams, ScreenProps } from '../../utils/routes';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { TermsScreen } from '../screens/auth/TermsScreen';
import type { GroupName } from './groups/group';
import { screenIn } from './groups/screenIn';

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

const inGroup = (group: GroupName, paths: Partial<Record<keyof ScreenParams, string>>): Screens =>
  Object.fromEntries(
    Object.entries(paths).map(([name, path]) => [
      name,
      [path, screenIn(group, name as keyof ScreenParams)],
    ]),
  );

export const Tabs = screenIn('everyday', 'Tabs');

export const SIGNED_IN: Screens = {
  Terms: SIGNED_OUT.Terms,
  ...inGroup('everyday', {
    Scan: 'scan',
    Search: 'search',
    Movie: 'movies/:movieId',
    AddCopy: 'movies/:movieId/add-copy',
    EditCopy: 'copies/:copyId',
    Profile: 'users/:userId',
  }),
  ...inGroup('rare', {
    AddTitle: 'titles/new',
    MyTitles: 'titles',
    EditTitle: 'movies/:movieId/edit',
    Review: 'movies/:movieId/review',
    GradingRun: 'grading',
    IdentifyMany: 'identify',
    Statistics: 'statistics',
    Changes: 'changes',
    Deleted: 'deleted',
    Wants: 'wants',
    Want: 'wants/:wantId',
    Edition: 'editions/:editionId',
    NewEdition: 'movies/:movieId/new-edition',
    EditEdition: 'editions/:editionId/edit',
    SuggestFix: 'editions/:editionId/suggest',
    Repair: 'movies/:movieId/repair/:kind',
    CatalogTitles: 'moderation/titles',
    Distributor: 'distributor',
    Contributions: 'contributions',
    Moderation: 'moderation',
    ReviewEdition: 'moderation/editions/:id',
    ReviewSuggestion: 'moderation/suggestions/:id',
    Decisions: 'moderation/decisions',
    Report: 'report/:target_type/:target_id',
    Invite: 'moderation/invite',
    Blocks: 'settings/blocks',
    TheirShelf: 'users/:userId/shelf',
    Vcrs: 'vcrs',
    Vcr: 'vcr',
    People: 'people',
    FriendRequests: 'friends',
    Connections: 'connections',
    Settings: 'settings',
    ChangePassword: 'settings/password',
    DeleteAccount: 'settings/delete-account',
    About: 'about',
    Import: 'imports',
    ImportPreview: 'imports/:importId',
  }),
  ...inGroup('topTen', { TopTen: 'top-10' }),
};
