import {isAccountEvent, type News} from '@physio/contract';
import {i18n} from '@/i18n';
import {formatDateTime} from '@/i18n/format';
import type {DeviceNotification} from '@/lib/push/types';

/** The entry's title and time. Names stay in the inbox, since a lock screen is public. */
export function notificationOf({
  id,
  kind,
  event,
  refId,
  start,
}: News['entries'][number]): DeviceNotification {
  return {
    id,
    title: isAccountEvent(event)
      ? i18n.t(`account:events.${event}.title`)
      : i18n.t(`inbox:events.${event}.title`),
    body: start ? formatDateTime(start) : i18n.t('inbox:newsBody'),
    subject: {kind, event, refId},
  };
}
