import type {Obstacle} from '@physio/contract';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetBookabilityQuery, useListMyServicesQuery} from '@/api';
import {Banner, Page} from '@/components/kit';
import type {ScreenProps} from '@/navigation/routes';
import {ServiceChoice} from '@/components/specialist/ServiceChoice';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {ObstacleCard} from './components/ObstacleCard';
import {SlotPicker} from '@/components/picker/SlotPicker';

/** These hide a diary's times from patients; the others leave it with none. */
const HIDING: readonly Obstacle[] = ['not_verified', 'no_subscription'];

export function SlotPreviewScreen({
  navigation,
  route,
}: ScreenProps<'SlotPreview'>): ReactElement {
  const {t} = useTranslation('search');
  const services = useListMyServicesQuery();
  const offered = services.currentData?.filter(each => !each.archived) ?? [];
  const service =
    offered.find(each => each.id === route.params?.serviceId) ?? offered[0];
  const bookability = useGetBookabilityQuery(
    {serviceId: service?.id},
    {skip: !services.currentData},
  );
  const [start, setStart] = useState<string | null>(null);

  return (
    <Page
      title={t('preview.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner message={t('picker.offline')} />}>
      {service && (
        <ServiceChoice
          services={offered}
          value={service}
          onChange={({id}) => navigation.setParams({serviceId: id})}
        />
      )}
      {!services.currentData ? (
        <QueryState query={services} />
      ) : (
        <QueryState query={bookability}>
          {({obstacles}) => (
            <>
              {obstacles.map(obstacle => (
                <ObstacleCard
                  key={obstacle}
                  obstacle={obstacle}
                  serviceId={service?.id}
                />
              ))}
              {service && obstacles.every(each => HIDING.includes(each)) && (
                <>
                  <Banner
                    message={t(
                      obstacles.length > 0 ? 'preview.hidden' : 'preview.shown',
                    )}
                  />
                  <SlotPicker
                    key={service.id}
                    specialistId={service.specialistId}
                    serviceId={service.id}
                    value={start}
                    onChange={setStart}
                  />
                </>
              )}
            </>
          )}
        </QueryState>
      )}
    </Page>
  );
}
