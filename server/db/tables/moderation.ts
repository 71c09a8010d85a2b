import type { ReviewStatus } from '../../../src/utils/contract/edition';
import type { Decision } from '../../../src/utils/contract/moderation';
import type { Suggestion } from '../../../src/utils/contract/suggestion';

declare module '../tables' {
  interface Tables {
    suggestions: Pick<
      Suggestion,
      'id' | 'target_type' | 'target_id' | 'proposed_changes' | 'reason'
    >;
    suggestion_documents: {
      id: string;
      status: ReviewStatus;
      author_id: string | null;
      created_at: string;
      document: Suggestion;
    };
    decision_documents: { id: string; created_at: string; document: Decision };
  }
}
