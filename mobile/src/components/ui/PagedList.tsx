import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatListProps } from 'react-native';

import type { PagedQuery } from '../../hooks/usePagedQuery';
import { Button } from './Button';
import { CardList } from './CardList';
import { QueryFallback } from './QueryFallback';
import { SkeletonCards } from './Skeleton';
import { Column } from './Stack';

interface PagedListProps<Item> extends Pick<FlatListProps<Item>, 'onScroll'> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  empty: ReactElement | null;
  /** Replaces `query.data`, for a list that is sorted or filtered on the phone. */
  items?: Item[];
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** Names what failed to load. */
  errorTitle?: string;
  /** Rows that draw their own separator have no gap. */
  hasGap?: boolean;
  /** Replaces `query.refetch` for a pull and for Retry, when the header shows other queries. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualised list with its loading, error and empty states, pagination and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  items = query.data,
  header,
  footer,
  skeleton,
  errorTitle,
  hasGap,
  onRefresh = query.refetch,
  onScroll,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const loadNextPage = () => void query.fetchNextPage();
  const hasFooter = Boolean(footer) || query.isFetchingNextPage || query.isFetchNextPageError;
  const footerContent = (
    <Column>
      {query.isFetchingNextPage && <SkeletonCards count={1} />}
      {query.isFetchNextPageError && (
        <Button variant="link" label={t('common.retry')} onPress={loadNextPage} />
      )}
      {footer}
    </Column>
  );
  return (
    <CardList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header ? <Column>{header}</Column> : null}
      ListEmptyComponent={
        <Column grows>
          {query.data ? (
            empty
          ) : (
            <QueryFallback query={query} onRetry={onRefresh} skeleton={skeleton} errorTitle={errorTitle} />
          )}
        </Column>
      }
      ListFooterComponent={hasFooter ? footerContent : null}
      onEndReached={
        query.hasNextPage && !query.isFetching && !query.isFetchNextPageError ? loadNextPage : null
      }
      onRefresh={onRefresh}
      onScroll={onScroll}
      hasGap={hasGap}
    />
  );
}
