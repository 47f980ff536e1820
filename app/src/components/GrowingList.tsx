import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

const ROWS_AT_ONCE = 20;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
}

/** For rows inside a page that scrolls, where a list cannot be virtualised. */
export function GrowingList<Item>({
  items,
  renderItem,
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(ROWS_AT_ONCE);
  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="ghost"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}
