import type { Me, UserRef } from '../../src/utils/contract/account';
import type { Copy } from '../../src/utils/contract/copy';
import type { Edition, EditionWithMovie } from '../../src/utils/contract/edition';
import type { Layout } from '../../src/utils/contract/imports';
import type { ContributorRecord, Decision } from '../../src/utils/contract/moderation';
import type { Movie } from '../../src/utils/contract/movie';
import type { Profile } from '../../src/utils/contract/people';
import type { SentReport } from '../../src/utils/contract/report';
import type { Review } from '../../src/utils/contract/review';
import type { Suggestion } from '../../src/utils/contract/suggestion';
import type { TopTen } from '../../src/utils/contract/topTen';
import type { Want } from '../../src/utils/contract/want';

/** What the database cannot say of itself: the shape of a JSON column, or of a function's JSON. */
interface JsonTypes {
  'block_documents.document': UserRef;
  'copy_documents.document': Copy;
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
