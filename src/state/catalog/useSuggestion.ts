import type { NewSuggestion, SuggestionEdit } from '../../utils/contract/api/suggestion';
import { editionsApi } from '../api/editions';
import { useCreation } from '../forms/useCreation';

/** Sends one suggestion, however often it is tried and whatever is edited in between. */
export function useSuggestion(
  target_type: NewSuggestion['target_type'],
  target_id: string,
): (content: SuggestionEdit) => Promise<unknown> {
  const [suggest] = editionsApi.useSuggestMutation();
  const [amend] = editionsApi.useAmendSuggestionMutation();
  return useCreation<SuggestionEdit, unknown>(
    (content) => suggest({ ...content, target_type, target_id } as NewSuggestion),
    amend,
  );
}
