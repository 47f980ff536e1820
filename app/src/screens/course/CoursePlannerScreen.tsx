import {limits} from '@physio/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetSpecialistQuery} from '@/api';
import {useGetPatientQuery} from '@/api/workouts/queries';
import {ActionBar, Banner, EmptyState, Page, SwitchRow} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {useViewer} from '@/hooks/appointment/useViewer';
import {formatDate, formatPrice, joinParts} from '@/i18n/format';
import type {ScreenProps} from '@/navigation/routes';
import {DateList} from './components/DateList';
import {PatternCard} from './components/PatternCard';
import {useCoursePlan} from './useCoursePlan';
import {useEnterCourse} from './useEnterCourse';

/** A weekly pattern, every date that it gives, and a way out of each clash. */
export function CoursePlannerScreen({
  route: {params},
  navigation,
}: ScreenProps<'CoursePlanner'>): ReactElement {
  const {t} = useTranslation(['course', 'common', 'booking']);
  const {
    specialistId,
    serviceId,
    patientId,
    courseId,
    replacesId,
    againFromId,
  } = params;
  const isPatient = useViewer() === 'patient';
  const query = useGetSpecialistQuery(specialistId);
  const service = query.currentData?.services.find(
    each => each.id === serviceId,
  );
  const patient = useGetPatientQuery(
    isPatient || !patientId ? skipToken : patientId,
  ).currentData;
  const [outsideHours, setOutsideHours] = useState(false);
  const ownChoices = isPatient
    ? {}
    : {durationMin: Number(params.durationMin) || undefined, outsideHours};
  const plan = useCoursePlan(params, ownChoices);
  const {enter, busy} = useEnterCourse();
  const {starts, dates, preview} = plan;
  const open = dates.find(date => date.choice === undefined);
  const name = isPatient
    ? query.currentData?.displayName
    : patient?.displayName;
  const title = name
    ? t('booking:summary.title', {service: service?.name, name})
    : (service?.name ?? '');

  function goOn(): void {
    navigation.setParams({lost: undefined});
    if (isPatient)
      navigation.navigate('Booking', {
        specialistId,
        serviceId,
        patientId,
        courseId,
        againFromId: replacesId ?? againFromId,
        starts: starts.join(),
      });
    else
      enter(
        {serviceId, patientId, courseId, replacesId, starts, ...ownChoices},
        title,
      );
  }

  function whatNext(): string | undefined {
    if (open) return t('plan.mend', {date: formatDate(open.start)});
    if (starts.length < plan.minCount)
      return t('plan.tooFew', {count: plan.minCount});
    return isPatient
      ? t('plan.cancelEach', {hours: limits.freeCancellationHours})
      : undefined;
  }

  return (
    <Page
      title={t(courseId ? 'plan.addTitle' : isPatient ? 'title' : 'theirTitle')}
      onBack={navigation.goBack}
      banner={
        params.lost && open ? (
          <Banner
            tone="warning"
            message={t(isPatient ? 'plan.lost' : 'plan.lostOwn')}
          />
        ) : (
          <OfflineBanner />
        )
      }
      footer={
        service &&
        dates.length > 0 &&
        plan.count >= plan.minCount && (
          <ActionBar
            title={joinParts(
              t('visits', {count: starts.length}),
              service.priceMinor > 0 &&
                formatPrice(
                  service.priceMinor * starts.length,
                  service.currency,
                ),
            )}
            detail={whatNext()}
            action={{
              label: t(isPatient ? 'common:continue' : 'plan.book'),
              busy,
              disabled:
                !preview.currentData ||
                open !== undefined ||
                starts.length < plan.minCount,
              onPress: goOn,
            }}
          />
        )
      }>
      <QueryState query={query}>
        {() =>
          service ? (
            <>
              <PatternCard
                title={title}
                service={{
                  ...service,
                  durationMin: ownChoices.durationMin ?? service.durationMin,
                }}
                params={params}
                plan={plan}>
                {!isPatient && (
                  <SwitchRow
                    label={t('plan.outsideHours')}
                    value={outsideHours}
                    onChange={setOutsideHours}
                  />
                )}
              </PatternCard>
              {plan.firstStarts.length > 0 && <DateList plan={plan} />}
            </>
          ) : (
            <EmptyState
              icon={CalendarX}
              title={t('booking:gone.title')}
              message={t('booking:gone.message')}
            />
          )
        }
      </QueryState>
    </Page>
  );
}
