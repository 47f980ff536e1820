import dayjs, {type Dayjs} from 'dayjs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {serverNow} from '@/api';
import {Button, DateField, dayOf, Sheet, TimeField} from '@/components/kit';
import {SlotPicker} from '@/components/picker/SlotPicker';
import {formatWeekly} from '@/domain/course/pattern';
import {useViewer} from '@/hooks/appointment/useViewer';
import type {Routes} from '@/navigation/routes';

/** A second visit in a week usually comes this long after the first. */
const USUAL_GAP_DAYS = 3;

interface Props {
  open: boolean;
  params: Routes['CoursePlanner'];
  /** The first start that is being replaced, if any. */
  changing: string | undefined;
  /** The latest of the pattern's other first starts. */
  after: string | undefined;
  onChoose: (start: string) => void;
  onRemove?: () => void;
  onClose: () => void;
}

function AnyMinute({
  near,
  onChoose,
}: Pick<Props, 'onChoose'> & {near: Dayjs}): ReactElement {
  const {t} = useTranslation('course');
  const [date, setDate] = useState(near.format('YYYY-MM-DD'));
  const [time, setTime] = useState(near.format('HH:mm'));
  return (
    <>
      <View className="flex-row gap-2">
        <DateField
          className="flex-1"
          label={t('day.firstDate')}
          value={date}
          onChange={setDate}
        />
        <TimeField
          className="flex-1"
          label={t('day.time')}
          minuteStep={1}
          value={time}
          onChange={setTime}
        />
      </View>
      <Button
        label={t('day.use')}
        disabled={!date || !time}
        onPress={() => onChoose(dayjs(`${date}T${time}`).toISOString())}
      />
    </>
  );
}

/** Chooses the first time on one weekday. A patient takes a free time, and a specialist any minute. */
export function WeekdaySheet({
  params,
  changing,
  after,
  onChoose,
  onRemove,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation('course');
  const isPatient = useViewer() === 'patient';
  const {specialistId, serviceId, patientId} = params;
  const near = dayjs(changing ?? after ?? serverNow()).add(
    !changing && after ? USUAL_GAP_DAYS : 0,
    'day',
  );

  return (
    <Sheet
      {...sheet}
      tall={isPatient}
      title={t(changing ? 'day.change' : 'day.add')}
      message={t('day.message')}>
      {onRemove && (
        <Button
          variant="dangerTinted"
          label={t('day.remove', {day: formatWeekly(changing!)})}
          onPress={onRemove}
        />
      )}
      {isPatient ? (
        <View className="-mx-3.5">
          <SlotPicker
            {...{specialistId, serviceId, patientId}}
            opensOn={dayOf(near.toDate())}
            value={changing ?? null}
            onChange={onChoose}
          />
        </View>
      ) : (
        <AnyMinute near={near} onChoose={onChoose} />
      )}
    </Sheet>
  );
}
