import {matchesWords} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceRow} from '../choices/ChoiceRow';
import type {Option, OptionValue} from '../choices/option';
import {Text} from '../Text';
import {SearchField} from './SearchField';

// Hundreds of rows would make the sheet slow to open, and nobody scrolls them.
const MOST_ROWS = 30;

interface Props<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  searchable: boolean;
  onChange: (value: Value) => void;
}

export function OptionList<Value extends OptionValue>({
  label,
  options,
  value,
  searchable,
  onChange,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(option =>
    matchesWords(`${option.label} ${option.detail ?? ''}`, query),
  );
  // The chosen option leads, so that the cut never hides it.
  const shown = searchable
    ? [
        ...matches.filter(option => option.value === value),
        ...matches.filter(option => option.value !== value),
      ].slice(0, MOST_ROWS)
    : matches;

  return (
    <>
      {searchable && (
        <SearchField label={t('search')} value={query} onChange={setQuery} />
      )}
      <View role="radiogroup" aria-label={label} className="gap-2">
        {shown.map(option => (
          <ChoiceRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            aria-label={option['aria-label']}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="detail">{t('field.noMatches')}</Text>
      )}
      {matches.length > shown.length && (
        <Text variant="detail">
          {t('field.moreMatches', {count: matches.length - shown.length})}
        </Text>
      )}
    </>
  );
}
