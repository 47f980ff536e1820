import type {Page} from '@physio/contract';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, Section, Text} from '@/components';
import type {QueryResult} from '@/hooks';
import {QueryState} from '@/screens/sync/components/QueryState';

interface PagedQuery<Item> extends QueryResult<{pages: Page<Item>[]}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface Props<Item> {
  title: string;
  empty: string;
  more: string;
  query: PagedQuery<Item>;
  children: (item: Item) => ReactNode;
}

/** The newest few of a list, with a button for the ones before. */
export function PagedSection<Item>({
  title,
  empty,
  more,
  query,
  children,
}: Props<Item>): ReactElement {
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <Section title={title}>
      <QueryState query={query}>
        {() =>
          items.length > 0 ? (
            <View className="gap-2">{items.map(children)}</View>
          ) : (
            <Text variant="detail">{empty}</Text>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tinted"
          label={more}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
