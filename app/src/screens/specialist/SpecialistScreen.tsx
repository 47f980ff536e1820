import {likeliestFirst} from '@physio/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSpecialistQuery} from '@/api';
import {Card, EmptyState, ListRow, Page} from '@/components/kit';
import {SlotPicker} from '@/components/picker/SlotPicker';
import {ReviewList} from '@/components/specialist/ReviewList';
import {ServiceChoice} from '@/components/specialist/ServiceChoice';
import {SpecialistSummary} from '@/components/specialist/SpecialistSummary';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {AnyTimeSwitch} from '@/components/waitlist/AnyTimeSwitch';
import {useDiaryWatch, useMeIfSignedIn} from '@/hooks';
import {useChosenTime} from '@/hooks/picker/useChosenTime';
import {isGone} from '@/hooks/queryResult';
import type {ScreenProps} from '@/navigation/routes';
import {AboutCard} from './components/AboutCard';
import {ContinueBar} from './components/ContinueBar';
import {ProfileActions} from './components/ProfileActions';
import {VisitorOptions} from './components/VisitorOptions';
import {useFindAnother} from './useFindAnother';

export function SpecialistScreen({
  navigation,
  route,
}: ScreenProps<'Specialist'>): ReactElement {
  const {t} = useTranslation('search');
  const {specialistId, serviceId, againFromId, patientId, date} = route.params;
  const isVisitor = useMeIfSignedIn() === null;
  const findAnother = useFindAnother();
  const query = useGetSpecialistQuery(specialistId);
  useDiaryWatch(specialistId);

  const isWithdrawn = isGone(query.error);
  const services =
    query.currentData?.bookable && !isWithdrawn
      ? query.currentData.services
      : [];
  const service =
    services.find(each => each.id === serviceId) ??
    likeliestFirst(services, query.currentData?.isReturning ?? false)[0];
  const waitlistSwitch = useMemo(
    () =>
      service &&
      !isVisitor && <AnyTimeSwitch service={service} patientId={patientId} />,
    [service, isVisitor, patientId],
  );
  const booking = {
    specialistId,
    serviceId: service?.id ?? '',
    againFromId,
    patientId,
  };
  const chosen = useChosenTime(service?.id);

  const notBookable = (
    <EmptyState
      icon={CalendarOff}
      title={t('specialist.notBookableTitle')}
      message={t('specialist.notBookable')}
      action={findAnother}
    />
  );

  return (
    <Page
      scroll={false}
      title={t('specialist.title')}
      onBack={isVisitor ? undefined : navigation.goBack}
      actions={<ProfileActions specialist={query.currentData} />}
      banner={<OfflineBanner message={t('picker.offline')} />}
      footer={
        service && (
          <ContinueBar
            chosen={chosen}
            service={service}
            onContinue={start =>
              navigation.navigate('Booking', {...booking, start})
            }
            onRepeat={
              isVisitor
                ? undefined
                : starts =>
                    navigation.navigate('CoursePlanner', {...booking, starts})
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
              {showReviews => (
                <>
                  <Card>
                    <SpecialistSummary
                      specialist={specialist}
                      nameVariant="heading"
                      onRating={showReviews}
                    />
                  </Card>
                  {service ? (
                    <>
                      <ServiceChoice
                        services={services}
                        value={service}
                        onChange={({id}) =>
                          navigation.setParams({serviceId: id})
                        }
                      />
                      <SlotPicker
                        key={service.id}
                        specialistId={specialistId}
                        serviceId={service.id}
                        value={chosen.start}
                        onChange={chosen.choose}
                        onVanish={chosen.lose}
                        patientId={patientId}
                        opensOn={date}
                        whenFull={waitlistSwitch}
                      />
                      {isVisitor ? (
                        <VisitorOptions specialistId={specialistId} />
                      ) : (
                        <Card padding="rows">
                          <ListRow
                            icon={Repeat}
                            label={t('picker.course')}
                            detail={t('picker.courseDetail')}
                            onPress={() =>
                              navigation.navigate('CoursePlanner', booking)
                            }
                          />
                        </Card>
                      )}
                    </>
                  ) : (
                    notBookable
                  )}
                  <AboutCard specialist={specialist} />
                </>
              )}
            </ReviewList>
          )}
        </QueryState>
      )}
    </Page>
  );
}
