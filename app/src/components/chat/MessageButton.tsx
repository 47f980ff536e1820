import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFindThreadQuery} from '@/api';
import {isGone} from '@/api/http/replies';
import {Button} from '@/components/kit';
import {useListedThreads} from '@/hooks/chat/useListedThreads';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  otherUserId: string;
}

/** Opens the chat with this user. Nothing while the pair has none. */
export function MessageButton({otherUserId}: Props): ReactElement | null {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  const found = useFindThreadQuery(otherUserId);
  const listed = useListedThreads().find(it => it.otherUserId === otherUserId);
  const thread = found.currentData?.items[0] ?? listed;
  if (!thread || isGone(found.error)) return null;
  return (
    <Button
      variant="tinted"
      icon={MessageCircle}
      label={t('open')}
      onPress={() => navigation.navigate('Thread', {threadId: thread.id})}
    />
  );
}
