import type { Generated } from 'kysely';
import type { Edition, EditionWithMovie, ReviewStatus } from '../../../src/utils/contract/edition';
import type { EditionFields } from '../../../src/utils/contract/editionFields';
import type { Movie } from '../../../src/utils/contract/movie';
import type { Review } from '../../../src/utils/contract/review';
import type { WithDefaults } from '../tables';

export interface MoviesTable {
  id: Generated<string>;
  tmdb_id: number | null;
  imdb_id: string | null;
  title: string;
  release_year: number | null;
  poster_path: string | null;
  overview: Generated<string>;
  cached_at: Generated<string>;
  approved_edition_count: Generated<number>;
  is_public: Generated<boolean>;
}

export interface EditionsTable extends WithDefaults<EditionFields> {
  id: Generated<string>;
  movie_id: string;
  status: Generated<ReviewStatus>;
  catalog_key: Generated<string | null>;
  version: Generated<number>;
  created_at: Generated<string>;
}

export interface EditionSubmissionsTable {
  edition_id: string;
  created_by: string | null;
  reviewed_by: string | null;
  review_note: string | null;
  duplicate_of: string | null;
}

declare module '../tables' {
  interface Tables {
    movies: MoviesTable;
    movie_documents: { id: string; document: Movie };
    editions: EditionsTable;
    edition_submissions: EditionSubmissionsTable;
    edition_documents: {
      id: string;
      movie_id: string;
      barcode: string | null;
      status: ReviewStatus;
      version: number;
      created_at: string;
      usable: boolean;
      document: Edition;
      with_movie: EditionWithMovie;
    };
    reviews: {
      id: Generated<string>;
      user_id: Generated<string>;
      movie_id: string;
      rating: number;
      body: string | null;
    };
    review_documents: {
      id: string;
      movie_id: string;
      user_id: string;
      created_at: string;
      document: Review;
    };
  }
}
