import {DAY_PARTS} from '@physio/contract';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented, type Option} from '@/components/kit';
import type {TimeView} from '@/hooks/picker/useTimeView';

interface Props {
  /** The patient has saved times that suit them. */
  hasOwn: boolean;
  value: TimeView;
  onChange: (view: TimeView) => void;
}

export const TimeViewChoice = memo(function TimeViewChoice({
  hasOwn,
  ...choice
}: Props): ReactElement {
  const {t} = useTranslation('search');
  const any: Option<TimeView> = {value: 'any', label: t('suitable.anyTime')};
  const options: Option<TimeView>[] = hasOwn
    ? [{value: 'mine', label: t('picker.myTimes')}, any]
    : [any, ...DAY_PARTS.map(value => ({value, label: t(`dayPart.${value}`)}))];
  return <Segmented label={t('picker.view')} options={options} {...choice} />;
});
