import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Section, ShortList, Text} from '@/components/kit';
import {usePagedRows, type PagedQuery} from '@/hooks';
import {QueryState} from '@/components/sync/QueryState';

interface Props<Item> {
  title: string;
  empty: string;
  more: string;
  shown: number;
  query: PagedQuery<Item>;
  children: (item: Item) => ReactElement;
}

/** The newest few of a list, with a button for the ones before. */
export function PagedSection<Item extends object>({
  title,
  empty,
  more,
  shown,
  query,
  children,
}: Props<Item>): ReactElement {
  const rows = usePagedRows(query);
  return (
    <Section title={title}>
      <QueryState query={query}>
        {() =>
          rows.data.length > 0 ? (
            <View className="gap-2">
              <ShortList
                {...{title, rows, shown}}
                moreLabel={more}
                renderRow={children}
              />
            </View>
          ) : (
            <Text variant="detail">{empty}</Text>
          )
        }
      </QueryState>
    </Section>
  );
}
