import {courseLimits, type Appointment} from '@physio/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGetCourseQuery} from '@/api';
import {StatusBadge} from '@/components/appointment/StatusBadge';
import {PassOnButton} from '@/components/calendar/booking/PassOnButton';
import {CourseProgress} from '@/components/course/CourseProgress';
import {
  ActionBar,
  Button,
  Card,
  Divider,
  Page,
  Text,
  Touchable,
} from '@/components/kit';
import {OfflineBanner} from '@/components/sync/OfflineBanner';
import {QueryState} from '@/components/sync/QueryState';
import {WriteCard} from '@/components/sync/WriteCard';
import {dependantNote, otherPartyName} from '@/domain/appointment/parties';
import {formatStart} from '@/domain/picker/practiceClock';
import {useOneAtATime, useOutbox, useRefetchAtChange} from '@/hooks';
import {addToCalendar} from '@/hooks/appointment/addToCalendar';
import {useAppointmentActions} from '@/hooks/appointment/useAppointmentActions';
import {useViewer} from '@/hooks/appointment/useViewer';
import {useAddToCourse} from '@/hooks/course/useAddToCourse';
import {formatNumber, joinParts} from '@/i18n/format';
import {useAppNavigation, type ScreenProps} from '@/navigation/routes';
import {restOf, useCancelRest} from './useCancelRest';

function VisitRow({visit}: {visit: Appointment}): ReactElement {
  const navigation = useAppNavigation();
  const number = visit.course?.number;
  return (
    <Touchable
      className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2.5 py-1.5"
      onPress={() =>
        navigation.navigate('Appointment', {appointmentId: visit.id})
      }>
      <Text variant="detail" className="min-w-5">
        {number ? formatNumber(number) : ''}
      </Text>
      <Text color={number ? 'ink' : 'muted'} className="grow">
        {formatStart(visit.start)}
      </Text>
      <StatusBadge appointment={visit} />
    </Touchable>
  );
}

export function CourseScreen({
  route,
  navigation,
}: ScreenProps<'Course'>): ReactElement {
  const {t} = useTranslation(['course', 'booking']);
  const {courseId} = route.params;
  const viewer = useViewer();
  const query = useGetCourseQuery(courseId);
  const course = query.currentData;
  useRefetchAtChange(course?.appointments);
  const {buttonFor} = useAppointmentActions();
  const add = useAddToCourse(course);
  const cancelRest = useCancelRest();
  const [busy, start] = useOneAtATime<true>();
  const unsent = useOutbox({names: ['cancelCourse']}).filter(
    item => item.request.params.id === courseId,
  );
  const rest =
    course && !unsent.some(item => item.status === 'waiting')
      ? restOf(course)
      : [];
  const [step] = (['pay', 'confirm'] as const).flatMap(action =>
    rest
      .filter(visit => visit.actions.includes(action))
      .map(visit => buttonFor(action, visit)),
  );
  const requested = rest.find(visit => visit.actions.includes('decline'));

  return (
    <Page
      title={t(viewer === 'patient' ? 'title' : 'theirTitle')}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      banner={<OfflineBanner />}
      footer={
        step && (
          <ActionBar
            action={step}
            secondary={requested && buttonFor('decline', requested)}
          />
        )
      }>
      {unsent.map(item => (
        <WriteCard key={item.clientId} item={item} />
      ))}
      <QueryState query={query}>
        {({appointments}) => {
          const first = appointments[0]!;
          const size = first.course?.size ?? 0;
          return (
            <>
              <Card className="gap-3">
                <View>
                  <Text variant="strong">
                    {t('booking:summary.title', {
                      service: first.serviceName,
                      name: otherPartyName(first, viewer),
                    })}
                  </Text>
                  <Text variant="detail">
                    {joinParts(
                      t('visits', {count: size}),
                      t('toCome', {count: rest.length}),
                      dependantNote(first, viewer),
                    )}
                  </Text>
                </View>
                {size > 0 && (
                  <CourseProgress number={size - rest.length + 1} size={size} />
                )}
                <View className="flex-row flex-wrap gap-2">
                  {viewer === 'specialist' && rest[0] && (
                    <PassOnButton
                      className="grow"
                      visit={rest[0]}
                      later={rest.slice(1)}
                    />
                  )}
                  {add && size < courseLimits.maxVisits && (
                    <Button
                      variant="tinted"
                      className="grow"
                      icon={Plus}
                      label={t('addWeeks')}
                      onPress={() => add()}
                    />
                  )}
                  {rest.length > 0 && (
                    <>
                      <Button
                        variant="tinted"
                        className="grow"
                        icon={CalendarPlus}
                        label={t('calendar')}
                        onPress={() =>
                          void addToCalendar('getCourseCalendarFile', courseId)
                        }
                      />
                      <Button
                        variant="dangerTinted"
                        className="grow"
                        label={t('cancel.action')}
                        busy={busy}
                        onPress={() =>
                          void start(true, () => cancelRest(course!))
                        }
                      />
                    </>
                  )}
                </View>
              </Card>
              <Card role="region" aria-label={t('dates.title')} padding="rows">
                {appointments.map((visit, index) => (
                  <Fragment key={visit.id}>
                    {index > 0 && <Divider />}
                    <VisitRow visit={visit} />
                  </Fragment>
                ))}
              </Card>
            </>
          );
        }}
      </QueryState>
    </Page>
  );
}
