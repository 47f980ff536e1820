import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

interface Fact {
  label: string;
  value: string | number | null;
  wide?: boolean;
}

export function Facts({facts}: {facts: Fact[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <dl>
      {facts.map(({label, value, wide}) => {
        const isGiven = value !== null && value !== '';
        return (
          <div key={label} className={wide ? 'wide' : undefined}>
            <dt>{label}</dt>
            <dd className={isGiven ? 'written' : 'muted'}>
              {isGiven ? value : t('notGiven')}
            </dd>
          </div>
        );
      })}
    </dl>
  );
}
