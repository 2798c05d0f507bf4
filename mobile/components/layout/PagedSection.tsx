import type { ReactNode } from 'react';
import { itemsOf, type Pages } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { Button } from '../Button';
import { EmptySection } from '../states/EmptySection';
import { InlineError } from '../states/InlineError';
import { Skeleton } from '../states/Skeleton';

interface Props<Item> {
  query: Pages<Item>;
  emptyText: string;
  children: (items: Item[]) => ReactNode;
}

/** A paged list inside a scrolling `Body`, where a virtualised `PagedList` cannot be nested. */
export function PagedSection<Item>({ query, emptyText, children }: Props<Item>): ReactNode {
  const { t } = useText();
  const items = itemsOf(query.data);
  if (query.isPending) return <Skeleton rows={1} />;
  return (
    <>
      {items.length > 0 && children(items)}
      {query.isSuccess && items.length === 0 && <EmptySection text={emptyText} />}
      {query.isError && (
        <InlineError
          error={query.error}
          onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
        />
      )}
      {query.isSuccess && query.hasNextPage && (
        <Button
          compact
          variant="tinted"
          label={t('common.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
