import type {ChatThread} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Count, Text, Touchable} from '@/components/kit';
import {SpecialistAvatar} from '@/components/specialist/SpecialistAvatar';
import {formatLatest} from '@/domain/chat/formatDay';
import {useMe} from '@/hooks';
import {useMessageDraft} from '@/hooks/chat/useMessageDraft';
import {useUnsent} from '@/hooks/chat/useUnsent';
import {useAppNavigation} from '@/navigation/routes';

interface Props {
  thread: ChatThread;
  /** With no picture or time. */
  brief?: boolean;
}

export function ThreadRow({thread, brief = false}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const me = useMe();
  const navigation = useAppNavigation();
  const {id: threadId, lastMessage, unreadCount: count} = thread;
  const unsent = useUnsent(threadId).at(-1);
  const drafted = useMessageDraft(threadId).trim();
  const name = thread.otherName ?? t('deletedName');
  const when = lastMessage && !brief ? formatLatest(lastMessage.sentAt) : '';

  function previewOf(): string {
    if (unsent && !brief)
      return t('preview.unsent', {
        text: unsent.request.body?.text || t('photo.name'),
      });
    if (drafted && count === 0 && thread.otherName !== null)
      return t('preview.draft', {text: drafted});
    if (!lastMessage) return t('preview.empty');
    const text =
      lastMessage.text ??
      t(lastMessage.imageUrl ? 'photo.name' : 'message.removed');
    return lastMessage.senderId === me.id ? t('preview.own', {text}) : text;
  }

  const preview = previewOf();
  const unread = <Count value={count} label={t('unread', {count})} />;
  return (
    <Touchable
      className={`min-h-11 flex-row items-center gap-3 ${brief ? 'py-1' : 'py-2.5'}`}
      onPress={() => navigation.navigate('Thread', {threadId})}>
      {!brief && (
        <SpecialistAvatar name={name} photoUrl={thread.otherPhotoUrl} />
      )}
      <View className="min-w-0 flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {when !== '' && <Text variant="caption">{when}</Text>}
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="detail"
            color={count > 0 && !brief ? 'ink' : 'muted'}
            numberOfLines={1}
            className="flex-1">
            {preview}
          </Text>
          {!brief && unread}
        </View>
      </View>
      {brief && unread}
    </Touchable>
  );
}
