import { skipToken } from '@reduxjs/toolkit/query';
import { useRef } from 'react';
import { LIMITS } from '../../utils/contract/fields/limits';
import type { FoundMovie } from '../../utils/contract/api/movieSearch';
import { itemsOf } from '../../utils/loadable';
import { type MovieResults, rowKey } from '../../utils/movieResults';
import { moviesApi } from '../api/movies';
import { useDebounced } from '../forms/useDebounced';

/** How long catalog rows wait for the merged list, which usually lets it arrive in one piece. */
const GRACE_MS = 350;

/** Searches as the text changes. Each text has its own results, so a late reply replaces nothing. */
export function useMovieSearch(typed: string): MovieResults {
  const text = useDebounced(typed.trim().slice(0, LIMITS.searchQuery.max));
  const query = text.length >= LIMITS.searchQuery.min ? text : skipToken;
  const catalog = moviesApi.useSearchCatalogQuery(query);
  const merged = moviesApi.useSearchMoviesInfiniteQuery(query);
  const isLate = useDebounced(text, GRACE_MS) === text;

  // Rows that are on screen keep their places, so none moves under a finger. Only strong matches
  // show early, which leaves the top of the list for TMDB when the catalog has nothing close.
  const shown = useRef({ text, rows: new Map<string, FoundMovie>() });
  if (shown.current.text !== text) shown.current = { text, rows: new Map() };
  const early = isLate ? (catalog.currentData?.items ?? []) : [];
  const arrived = merged.currentData
    ? itemsOf(merged)
    : early.filter((row) => row.strong_match || merged.error);
  for (const row of arrived) shown.current.rows.set(rowKey(row), row);

  const items = [...shown.current.rows.values()];
  return {
    ...merged,
    currentData: merged.currentData || items.length > 0 ? { pages: [{ items }] } : undefined,
    isIdle: typed.trim().length < LIMITS.searchQuery.min,
    provider: merged.currentData?.pages.at(-1)?.provider,
  };
}
