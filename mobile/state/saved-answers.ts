import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { personalStore } from './stores';

interface SavedAnswer {
  hash: string;
  queryKey: QueryKey;
  data: unknown;
}

const MAX_ANSWERS = 16;
const MAX_PAGES = 3;
const WRITE_AFTER_MS = 200;

const useSavedAnswers = personalStore<{ answers: SavedAnswer[] }>('answers', { answers: [] });

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const trimmed = (data: unknown): unknown =>
  isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;

function writeAnswers(): void {
  const current = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta, state }) => meta?.saved === true && state.data !== undefined })
    .sort(
      (a, b) => Number(b.isActive()) - Number(a.isActive()) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .map(({ queryHash, queryKey, state }) => ({ hash: queryHash, queryKey, data: trimmed(state.data) }));
  const older = useSavedAnswers
    .getState()
    .answers.filter(({ hash }) => !current.some((answer) => answer.hash === hash));
  useSavedAnswers.setState({ answers: [...current, ...older].slice(0, MAX_ANSWERS) });
}

/** Puts the saved answers back, marked as old so that each screen shows its own at once and then refreshes it. */
export function restoreAnswers(): void {
  for (const { queryKey, data } of useSavedAnswers.getState().answers) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    queryClient.setQueryData(queryKey, data, { updatedAt: 1 });
  }
}

export function clearSavedAnswers(): void {
  useSavedAnswers.setState({ answers: [] });
}

/** Saves the answers of queries marked `saved` as they change. Gives the function that stops it. */
export function keepSavingAnswers(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.saved) return;
    clearTimeout(timer);
    // A fetched answer is saved at once; a burst of live patches is saved when it has passed.
    if (event.action.manual) timer = setTimeout(writeAnswers, WRITE_AFTER_MS);
    else writeAnswers();
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
