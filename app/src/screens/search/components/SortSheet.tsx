import {SEARCH_SORTS, type SearchSort} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceRow, Sheet} from '@/components/kit';

interface Props {
  open: boolean;
  value: SearchSort;
  currency: string;
  onChange: (sort: SearchSort) => void;
  onClose: () => void;
}

export function SortSheet({
  open,
  value,
  currency,
  onChange,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  return (
    <Sheet open={open} title={t('sort.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('sort.title')} className="gap-2">
        {SEARCH_SORTS.map(sort => (
          <ChoiceRow
            key={sort}
            label={t(`sort.${sort}`)}
            detail={t(`sort.detail.${sort}`, {currency})}
            selected={sort === value}
            onPress={() => {
              onClose();
              onChange(sort);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
