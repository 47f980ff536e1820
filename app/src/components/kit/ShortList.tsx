import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Rows} from './overlays/ListSheet';
import {ShowAllButton} from './ShowAllButton';

/** Fewer than a page, so that a list with another page always offers it. */
const ROWS_SHOWN = 10;

interface Props<Item> {
  title: string;
  rows: Rows<Item>;
  /** Gives each row its key. */
  renderRow: (item: Item, index: number) => ReactElement;
  shown?: number;
  moreLabel?: string;
}

/** A list inside a page that scrolls: its first rows there, and all of them in a sheet. */
export function ShortList<Item>({
  shown = ROWS_SHOWN,
  moreLabel,
  ...list
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const {data} = list.rows;
  return (
    <>
      {data.slice(0, shown).map(list.renderRow)}
      <ShowAllButton
        {...list}
        label={moreLabel ?? t('showAll')}
        hidden={data.length <= shown}
      />
    </>
  );
}
