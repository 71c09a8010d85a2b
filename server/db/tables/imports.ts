import type { Generated } from 'kysely';
import type { ImportSummary, Layout, RowState } from '../../../src/utils/contract/imports';
import type { WithDefaults } from '../tables';

declare module '../tables' {
  interface Tables {
    imports: WithDefaults<ImportSummary> & {
      fingerprint: string;
      layout: Layout;
      revision: Generated<number>;
    };
    import_rows: {
      import_id: string;
      line: number;
      cells: string[];
      forced: boolean;
      state: RowState;
      movie_id: string | null;
      edition_id: string | null;
    };
  }
}
