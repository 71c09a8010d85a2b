import type { Me, UserRef } from '../../src/utils/contract/api/account';
import type { Change, DeletedCopy, HistoryEntry } from '../../src/utils/contract/api/change';
import type { Copy } from '../../src/utils/contract/api/copy';
import type { Edition, EditionWithMovie } from '../../src/utils/contract/api/edition';
import type { Layout } from '../../src/utils/contract/api/imports';
import type { ContributorRecord, Decision } from '../../src/utils/contract/api/moderation';
import type { Movie } from '../../src/utils/contract/api/movie';
import type { Profile } from '../../src/utils/contract/api/people';
import type { SentReport } from '../../src/utils/contract/api/report';
import type { Review } from '../../src/utils/contract/api/review';
import type { Suggestion } from '../../src/utils/contract/api/suggestion';
import type { TopTen } from '../../src/utils/contract/api/topTen';
import type { Want } from '../../src/utils/contract/api/want';
import type { Details } from '../../src/utils/contract/tapes/editionDetails';

/** What the database cannot say of itself: the shape of a JSON column, or of a function's JSON. */
interface JsonTypes {
  'block_documents.document': UserRef;
  'change_documents.document': Change;
  'copy_states.confirmed_details': Details | null;
  'copy_states.edition_hint': Details | null;
  'copy_documents.document': Copy;
  'deleted_copy_documents.document': DeletedCopy;
  'history_documents.document': HistoryEntry;
  'decision_documents.document': Decision;
  'edition_documents.document': Edition;
  'edition_documents.with_movie': EditionWithMovie;
  'import_rows.cells': string[];
  'imports.layout': Layout;
  'movie_documents.document': Movie;
  'report_documents.document': SentReport;
  'review_documents.document': Review;
  'suggestion_documents.document': Suggestion;
  'user_documents.document': UserRef;
  'want_documents.document': Want;
  contributor_record: ContributorRecord;
  me_document: Me;
  profile_document: Profile | null;
  top_ten_of: TopTen;
}

export type Json<Place extends string> = Place extends keyof JsonTypes ? JsonTypes[Place] : unknown;
