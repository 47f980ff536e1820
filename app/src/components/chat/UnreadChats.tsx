import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetUnreadChatsQuery} from '@/api';
import {Button, Card, Text} from '@/components/kit';
import {useOpenTab} from '@/navigation/routes';
import {ThreadRow} from './ThreadRow';

/** Nothing while every message is read. */
export function UnreadChats(): ReactElement | null {
  const {t} = useTranslation('chat');
  const openTab = useOpenTab();
  const unread = useGetUnreadChatsQuery().currentData;
  if (!unread?.threads.length) return null;
  const shown = unread.threads.reduce((sum, it) => sum + it.unreadCount, 0);
  return (
    <Card role="group" aria-label={t('unreadChats')}>
      <Text variant="label">{t('unreadChats')}</Text>
      {unread.threads.map(thread => (
        <ThreadRow key={thread.id} brief thread={thread} />
      ))}
      {unread.count > shown && (
        <Button
          variant="tinted"
          className="mt-2"
          label={t('allChats')}
          onPress={() => openTab('Chat')}
        />
      )}
    </Card>
  );
}
