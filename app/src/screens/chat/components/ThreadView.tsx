import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, ScrollView, View} from 'react-native';
import type {Conversation} from '@/api/chat/conversation';
import {Banner, EmptyState, IconButton, usePageInset} from '@/components/kit';
import {
  KeyboardAvoidingView,
  useKeyboardVisible,
} from '@/components/kit/keyboard';
import {CARD_GAP} from '@/components/kit/page/insets';
import {useMe} from '@/hooks';
import {rowsOf, type Row} from '../rows';
import {useEarlierMessages} from '../useEarlierMessages';
import {useReadReceipt} from '../useReadReceipt';
import {useUnsent} from '@/hooks/chat/useUnsent';
import {Composer} from './Composer';
import {EarlierButton} from './EarlierButton';
import {SentMessage} from './SentMessage';
import {UnsentMessage} from './UnsentMessage';

/** Scrolled up by less than this, the latest message is still in view. */
const LATEST_WITHIN = 40;
const HOLD_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: LATEST_WITHIN,
};

interface Props {
  conversation: Conversation;
}

export function ThreadView({conversation}: Props): ReactElement {
  const {t} = useTranslation('chat');
  const {thread} = conversation;
  const me = useMe();
  const list = useRef<FlatList<Row>>(null);
  const [showsLatest, setShowsLatest] = useState(true);
  const earlier = useEarlierMessages(conversation);
  const rows = rowsOf(conversation, useUnsent(thread.id), me.id);
  const inset = usePageInset();
  const paddingBottom = useKeyboardVisible() ? CARD_GAP : inset;
  const name = thread.otherName ?? t('deletedName');
  const showLatest = (): void =>
    list.current?.scrollToOffset({offset: 0, animated: false});
  useReadReceipt(conversation, showsLatest);

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{flex: 1}}>
      <View className="flex-1">
        {rows.length === 0 ? (
          <ScrollView>
            <EmptyState
              icon={MessageCircle}
              title={t('thread.empty')}
              message={thread.otherName ? t('thread.hint', {name}) : undefined}
            />
          </ScrollView>
        ) : (
          <FlatList
            ref={list}
            inverted
            aria-label={t('thread.messages')}
            data={rows}
            renderItem={({item}) =>
              item.unsent ? (
                <UnsentMessage item={item.unsent} />
              ) : (
                <SentMessage
                  message={item.message}
                  startsDay={item.startsDay}
                  from={item.message.senderId === me.id ? null : name}
                  isRead={item.message.seq <= thread.otherReadSeq}
                />
              )
            }
            initialNumToRender={16}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={HOLD_POSITION}
            onScroll={({nativeEvent}) =>
              setShowsLatest(nativeEvent.contentOffset.y < LATEST_WITHIN)
            }
            onEndReached={earlier.load}
            ListFooterComponent={<EarlierButton {...earlier} />}
          />
        )}
        {!showsLatest && (
          <View className="absolute bottom-2 self-center rounded-full border border-line">
            <IconButton
              icon={ArrowDown}
              label={t('thread.latest')}
              onPress={showLatest}
            />
          </View>
        )}
      </View>
      <View className="pt-2" style={{paddingBottom}}>
        {thread.otherName === null ? (
          <Banner tone="neutral" message={t('thread.closed')} />
        ) : (
          <Composer threadId={thread.id} name={name} onSent={showLatest} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
