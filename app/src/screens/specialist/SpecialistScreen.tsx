import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSpecialistQuery} from '@/api';
import {Card, EmptyState, Page} from '@/components/kit';
import {useDiaryWatch} from '@/hooks';
import {isGone} from '@/hooks/queryResult';
import {useOpenTab, type ScreenProps} from '@/navigation/routes';
import {SlotPicker} from '@/components/picker/SlotPicker';
import {useChosenTime} from '@/hooks/picker/useChosenTime';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {AboutCard} from './components/AboutCard';
import {ContinueBar} from './components/ContinueBar';
import {ReviewList} from '@/components/specialist/ReviewList';
import {ServiceChoice} from '@/components/specialist/ServiceChoice';
import {SpecialistSummary} from '@/components/specialist/SpecialistSummary';

export function SpecialistScreen({
  navigation,
  route,
}: ScreenProps<'Specialist'>): ReactElement {
  const {t} = useTranslation('search');
  const {specialistId, serviceId, againFromId} = route.params;
  const openTab = useOpenTab();
  const query = useGetSpecialistQuery(specialistId);
  useDiaryWatch(specialistId);

  const isWithdrawn = isGone(query.error);
  const services =
    query.currentData?.bookable && !isWithdrawn
      ? query.currentData.services
      : [];
  const service = services.find(each => each.id === serviceId) ?? services[0];
  const chosen = useChosenTime(service?.id);

  const notBookable = (
    <EmptyState
      icon={CalendarOff}
      title={t('specialist.notBookableTitle')}
      message={t('specialist.notBookable')}
      action={{
        label: t('specialist.findAnother'),
        onPress: () => openTab('Search'),
      }}
    />
  );

  return (
    <Page
      scroll={false}
      title={t('specialist.title')}
      onBack={navigation.goBack}
      banner={<OfflineBanner message={t('picker.offline')} />}
      footer={
        service && (
          <ContinueBar
            chosen={chosen}
            service={service}
            onContinue={start =>
              navigation.navigate('Booking', {
                specialistId,
                serviceId: service.id,
                start,
                againFromId,
              })
            }
          />
        )
      }>
      {isWithdrawn ? (
        notBookable
      ) : (
        <QueryState query={query}>
          {specialist => (
            <ReviewList specialistId={specialistId}>
              <Card>
                <SpecialistSummary
                  specialist={specialist}
                  nameVariant="heading"
                />
              </Card>
              {service ? (
                <>
                  <ServiceChoice
                    services={services}
                    value={service}
                    onChange={({id}) => navigation.setParams({serviceId: id})}
                  />
                  <SlotPicker
                    key={service.id}
                    specialistId={specialistId}
                    serviceId={service.id}
                    value={chosen.start}
                    onChange={chosen.choose}
                    onVanish={chosen.lose}
                  />
                </>
              ) : (
                notBookable
              )}
              <AboutCard specialist={specialist} />
            </ReviewList>
          )}
        </QueryState>
      )}
    </Page>
  );
}
