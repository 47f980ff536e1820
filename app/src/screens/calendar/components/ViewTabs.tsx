import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Segmented} from '@/components/kit';
import type {Routes} from '@/navigation/routes';

export type CalendarView = NonNullable<NonNullable<Routes['Calendar']>['view']>;

interface Props<Shown extends CalendarView> {
  views: readonly Shown[];
  value: Shown;
  onChange: (view: Shown) => void;
}

export function ViewTabs<Shown extends CalendarView>({
  views,
  ...choice
}: Props<Shown>): ReactElement {
  const {t} = useTranslation('calendar');
  const labelOf = (view: CalendarView): string => t(`view.${view}`);
  return (
    <Card padding="none" className="px-1.5 py-0.5">
      <Segmented
        role="tab"
        label={t('view.group')}
        options={views.map(value => ({value, label: labelOf(value)}))}
        {...choice}
      />
    </Card>
  );
}
