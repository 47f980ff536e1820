import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, showToast, Text} from '@/components/kit';
import {markRead} from '../markRead';
import {useUnread} from '@/hooks/inbox/useUnread';

interface Props {
  /** When the newest entry on the screen was sent. Later ones stay unread. */
  until: string;
}

export function UnreadBar({until}: Props): ReactElement {
  const {t} = useTranslation('inbox');
  const unread = useUnread();
  const [busy, setBusy] = useState(false);

  async function markAll(): Promise<void> {
    setBusy(true);
    const failure = await markRead({until});
    setBusy(false);
    if (failure) showToast(failure.message, 'danger');
  }

  return (
    <Card
      padding="rows"
      className="min-h-[52px] flex-row flex-wrap items-center justify-between">
      <Text variant="strong">
        {unread ? t('unreadCount', {unread}) : t('allRead')}
      </Text>
      {unread && (
        <Button
          variant="ghost"
          className="-mr-2"
          label={t('markAll')}
          busy={busy}
          onPress={() => void markAll()}
        />
      )}
    </Card>
  );
}
