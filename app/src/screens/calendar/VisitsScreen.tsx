import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Page, Segmented} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import type {ScreenProps} from '@/navigation/routes';
import {VisitTasks} from './visits/VisitTasks';

const VIEWS = ['waiting', 'coming', 'owed'] as const;

/** The specialist's visits as lists: those that wait for an answer or a mark, those to come, and those not paid for. */
export function VisitsScreen({
  route,
  navigation,
}: ScreenProps<'Visits'>): ReactElement {
  const {t} = useTranslation('calendar');
  const view = VIEWS.find(each => each === route.params?.view) ?? 'coming';
  return (
    <Page
      scroll={false}
      title={t('visits.title')}
      onBack={navigation.goBack}
      banner={
        <>
          <OfflineBanner />
          <Card padding="none" className="px-1.5 py-0.5">
            <Segmented
              role="tab"
              label={t('visits.title')}
              options={VIEWS.map(value => ({
                value,
                label: t(`visits.${value}.tab`),
              }))}
              value={view}
              onChange={chosen => navigation.setParams({view: chosen})}
            />
          </Card>
        </>
      }>
      <VisitTasks key={view} view={view} />
    </Page>
  );
}
