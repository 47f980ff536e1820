import type {Reply} from '@physio/client';
import Share2 from 'lucide-react-native/icons/share-2';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {Button, QrCode, Sheet, Text} from '@/components/kit';
import {useMe} from '@/hooks';
import type {SheetProps} from '@/hooks/calendar/useSheetFor';
import {passOn} from '@/hooks/passOn';
import {formatDate} from '@/i18n/format';

interface Props extends SheetProps<Reply<'inviteRecord'>> {
  name: string;
  /** Its reader has answered, so the sheet makes way for the question. */
  isAnswered: boolean;
}

export function InvitationSheet({
  subject: {url, expiresAt},
  name,
  isAnswered,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation('patients');
  const sender = {name: useMe().displayName};
  const close = useLatestCallback(sheet.onClose);
  useEffect(() => {
    if (isAnswered) close();
  }, [isAnswered, close]);

  return (
    <Sheet
      {...sheet}
      title={t('invitation.title', {name})}
      message={t('invitation.message')}>
      <QrCode value={url} label={t('invitation.code')} />
      <Text selectable variant="label" className="text-center">
        {url}
      </Text>
      <Text variant="detail" className="text-center">
        {t('invitation.expires', {date: formatDate(expiresAt)})}
      </Text>
      <Button
        icon={Share2}
        label={t('invitation.send')}
        onPress={() =>
          void passOn({
            title: t('invitation.subject', sender),
            text: t('invitation.text', sender),
            url,
          })
        }
      />
    </Sheet>
  );
}
