import type { Access } from '@relevo/domain/access';
import type { Page, PageQuery } from '@relevo/domain/api/common';
import type { User } from '@relevo/domain/api/user';
import type { Locale } from '@relevo/domain/wording';
import type { Session, Store } from './store';

export interface RouteRequest {
  store: Store;
  now: Date;
  locale: Locale;
  /** `session` and `user` are set on every route that is not public. */
  session: Session;
  user: User;
  /** The path's `:id` segment. */
  id: string;
  query: Record<string, string>;
  body: unknown;
}

export interface Route {
  /** The method and path, such as "POST /shifts/:id/book". */
  pattern: string;
  access: Access;
  /** Synchronous, which makes each request atomic. Returns the response body. */
  handle: (request: RouteRequest) => object;
}

/** The cursor is the id of the previous page's last item. */
export function paginateItems<Item extends { id: string }>(
  items: Item[],
  { cursor, limit }: PageQuery,
): Page<Item> {
  const remainingItems = items.slice(items.findIndex((item) => item.id === cursor) + 1);
  return {
    items: remainingItems.slice(0, limit),
    nextCursor: remainingItems.length > limit ? remainingItems[limit - 1].id : null,
  };
}
