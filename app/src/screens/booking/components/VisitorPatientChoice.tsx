import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ChipGroup} from '@/components/kit';

interface Props {
  isForOther: boolean;
  onChange: (isForOther: boolean) => void;
}

/** A dependant belongs to an account, so a visitor names them only after signing in. */
export function VisitorPatientChoice({
  isForOther,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('family');
  return (
    <Card>
      <ChipGroup
        label={t('who.title')}
        hint={isForOther ? t('who.later') : undefined}
        options={(['me', 'other'] as const).map(value => ({
          value,
          label: t(`who.${value}`),
        }))}
        value={isForOther ? 'other' : 'me'}
        onChange={who => onChange(who === 'other')}
      />
    </Card>
  );
}
