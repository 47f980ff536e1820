import type {ChatMessage} from '@physio/contract';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@/components/kit';
import {useImage} from '@/hooks';
import {formatTime, joinParts} from '@/i18n/format';
import {formatDay} from '@/domain/chat/formatDay';
import {Bubble} from './Bubble';
import {ChatPhoto} from './ChatPhoto';

function FetchedPhoto({url}: {url: string}): ReactElement {
  const {currentData, isFetching, refetch} = useImage(url);
  return (
    <ChatPhoto uri={currentData} onReload={isFetching ? undefined : refetch} />
  );
}

interface Props {
  message: ChatMessage;
  /** The other party's name. Null for the user's own message. */
  from: string | null;
  startsDay: boolean;
  isRead: boolean;
}

export const SentMessage = memo(function SentMessage({
  message: {text, imageUrl, sentAt},
  from,
  startsDay,
  isRead,
}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const time = formatTime(sentAt);
  const receipt =
    from === null
      ? {
          note: joinParts(time, t(isRead ? 'message.read' : 'message.sent')),
          noteIcon: isRead ? CheckCheck : Check,
        }
      : {note: time};
  return (
    <View>
      {startsDay && (
        <View className="mb-1 mt-3 self-center rounded-full bg-card px-3 py-1">
          <Text variant="caption">{formatDay(sentAt)}</Text>
        </View>
      )}
      <Bubble
        from={from}
        text={text ?? (imageUrl ? null : t('message.removed'))}
        photo={imageUrl && <FetchedPhoto url={imageUrl} />}
        {...receipt}
      />
    </View>
  );
});
