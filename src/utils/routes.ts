import type { RouteProp } from '@react-navigation/native';
import type { FollowState } from './contract/api/people';
import type { NewReport } from './contract/api/report';
import type { RepairKind } from './contract/api/suggestion';

/** What a collector is in the middle of while they look for a film and its edition. */
export interface SearchPurpose {
  /** The scanned code of the tape in their hand, kept for its copy and for a new edition. */
  barcode?: string;
  /** An owned copy whose edition or film is being changed, in place of adding one. */
  copyId?: string;
}

/** A film and its edition. With no `editionId` it is not identified. `barcode` is on its box. */
export interface Choice {
  movieId: string;
  editionId?: string;
  barcode?: string;
}

export type Connection = 'friends' | FollowState;

export type TabParams = {
  Shelf: undefined;
  Feed: undefined;
  Me: undefined;
};

/** Every screen and what it takes. Parameters are plain strings, so that each screen has a link. */
export type ScreenParams = {
  SignIn: undefined;
  SignUp: { invite_code?: string } | undefined;
  Terms: undefined;
  ResetPassword: undefined;
  Tabs: { screen: keyof TabParams } | undefined;

  /** `barcode` is a scanned code that has not found its tape yet. */
  Scan: Pick<SearchPurpose, 'barcode'> | undefined;
  Search: (SearchPurpose & { query?: string }) | undefined;
  /** `movieId` is a catalog uuid or a TMDB id. */
  Movie: SearchPurpose & { movieId: string };
  AddTitle: (SearchPurpose & { title?: string }) | undefined;
  MyTitles: undefined;
  EditTitle: { movieId: string };
  Review: { movieId: string };

  AddCopy: Choice;
  /** A choice is one that the form has yet to save. */
  EditCopy: Partial<Choice> & { copyId: string };
  /** Goes through the shelf as it is arranged, narrowed by this search. */
  GradingRun: { query?: string } | undefined;
  IdentifyMany: undefined;
  Statistics: undefined;
  Changes: undefined;
  Deleted: undefined;
  Wants: undefined;
  Want: { wantId: string };

  Edition: SearchPurpose & { editionId: string };
  NewEdition: SearchPurpose & { movieId: string };
  EditEdition: { editionId: string };
  SuggestFix: { editionId: string };
  /** A film's repair needs an edition only to be proposed. `into` is a likely film to merge into. */
  Repair: { kind: RepairKind; movieId: string; editionId?: string; into?: string };
  CatalogTitles: undefined;
  Distributor: SearchPurpose & { name: string };
  Contributions: undefined;
  Moderation: undefined;
  ReviewEdition: { id: string };
  ReviewSuggestion: { id: string };
  Decisions: undefined;
  Report: Pick<NewReport, 'target_type' | 'target_id'>;
  Invite: undefined;

  TopTen: { addCopyId?: string } | undefined;
  Profile: { userId: string };
  TheirShelf: { userId: string };
  Vcrs: undefined;
  Vcr: { vcrId?: string } | undefined;
  People: undefined;
  FriendRequests: undefined;
  Connections: { tab?: Connection } | undefined;

  Settings: undefined;
  Blocks: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Import: undefined;
  ImportPreview: { importId: string };
  About: undefined;
};

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ScreenParams {}
  }
}
