import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {firstVisitOf, isBooking, startsOf, type OutboxItem} from '@/api';
import {StatusBadge} from '@/components/appointment/StatusBadge';
import {Badge, Button, Card, Text, type ButtonProps} from '@/components/kit';
import {formatStart} from '@/domain/picker/practiceClock';
import {
  dismissWrite,
  retryWrite,
  useAppointment,
  useUploadProgress,
  useWithdraw,
} from '@/hooks';
import {formatTime} from '@/i18n/format';
import {typedText} from '@/store/writes';

const tones = {
  waiting: 'warning',
  refused: 'danger',
  failed: 'danger',
  done: 'success',
} as const;

interface Props {
  item: OutboxItem;
  children?: ReactNode;
}

export function WriteCard({item, children}: Props): ReactElement {
  const {t} = useTranslation(['sync', 'common', 'appointment']);
  const withdraw = useWithdraw();
  const photos = item.surveyPhotos ?? [];
  const progress = useUploadProgress(item);
  // A delivered booking may since have been paid, declined or released.
  const booked = useAppointment(
    isBooking(item) ? firstVisitOf(item.reply)?.id : undefined,
  ).currentData;
  const [start, ...later] = isBooking(item) ? startsOf(item) : [];
  const {status, summary, mayHaveArrived} = item;
  // The server kept failing, so nobody knows whether it did the write.
  const state = status === 'refused' && mayHaveArrived ? 'failed' : status;
  const typed = status === 'refused' ? typedText(item) : undefined;
  const canRetry =
    state === 'failed' ||
    (Boolean(item.files?.length) &&
      status !== 'done' &&
      progress === undefined);

  function button(label: string, act: () => unknown): ButtonProps {
    const name = t('about', {action: label, summary});
    return {label, 'aria-label': name, onPress: () => void act()};
  }

  return (
    <Card role="group" aria-label={summary} className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Badge tone={tones[state]} label={t(`status.${state}`)} />
        {booked && <StatusBadge appointment={booked} />}
      </View>
      <View className="gap-0.5">
        <Text variant="strong">{summary}</Text>
        {start !== undefined && <Text>{formatStart(start)}</Text>}
        {later.length > 0 && (
          <Text variant="detail">{t('moreVisits', {count: later.length})}</Text>
        )}
        {booked?.holdExpiresAt && (
          <Text variant="detail">
            {t('appointment:hold.patient', {
              time: formatTime(booked.holdExpiresAt),
            })}
          </Text>
        )}
        {photos.length > 0 && (
          <Text variant="detail">{t('photos', {count: photos.length})}</Text>
        )}
        {progress !== undefined && (
          <Text variant="detail">
            {t('uploading', {percent: Math.round(progress * 100)})}
          </Text>
        )}
        {status === 'waiting' && progress === undefined && (
          <Text variant="detail">
            {t(
              isBooking(item)
                ? 'waitingBooking'
                : mayHaveArrived
                  ? 'waitingUnsure'
                  : 'waiting',
            )}
          </Text>
        )}
        {item.error && (
          <Text variant="detail" color="danger">
            {Object.values(item.error.fields ?? {})[0] ?? item.error.message}
          </Text>
        )}
      </View>
      {typed ? (
        <Card surface="well">
          <Text selectable variant="detail">
            {typed}
          </Text>
        </Card>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {children}
        {canRetry && (
          <Button
            variant="tinted"
            icon={RotateCw}
            {...button(t('common:retry'), () => retryWrite(item))}
          />
        )}
        {status === 'waiting' ? (
          <Button
            variant="tinted"
            {...button(t('withdraw.action'), () => withdraw(item))}
          />
        ) : (
          <Button
            variant="tinted"
            {...button(t('common:dismiss'), () => dismissWrite(item))}
          />
        )}
      </View>
    </Card>
  );
}
