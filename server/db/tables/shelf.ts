import type { Generated } from 'kysely';
import type { Copy } from '../../../src/utils/contract/copy';
import type { Grades } from '../../../src/utils/contract/grade';

declare module '../tables' {
  interface Tables {
    copies: Grades & {
      id: Generated<string>;
      owner_id: Generated<string>;
      movie_id: string;
      edition_id: string | null;
      import_id: string | null;
      created_at: Generated<string>;
      updated_at: Generated<string>;
    };
    copy_details: Pick<
      Copy,
      'found_where' | 'found_on' | 'price_paid' | 'notes' | 'edition_hint'
    > & {
      copy_id: string;
      owner_id: Generated<string>;
    };
    copy_documents: {
      id: string;
      owner_id: string;
      movie_id: string;
      edition_id: string | null;
      created_at: string;
      document: Copy;
    };
  }
}
