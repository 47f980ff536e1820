import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, Text, useConfirm} from '@/components/kit';
import {
  dismissWrite,
  queuedFileUri,
  retryWrite,
  useOffline,
  useUploadProgress,
} from '@/hooks';
import type {Unsent} from '@/hooks/chat/useUnsent';
import {Bubble} from './Bubble';
import {ChatPhoto} from './ChatPhoto';

export function UnsentMessage({item}: {item: Unsent}): ReactElement {
  const {t} = useTranslation(['chat', 'sync', 'common']);
  const confirm = useConfirm();
  const progress = useUploadProgress(item);
  const stalled = useOffline() || item.serverErrors > 0;
  const queued = stalled ? 'waiting' : 'sending';
  const state = item.status === 'refused' ? 'refused' : queued;
  const isUploading = progress !== undefined;
  const uri = queuedFileUri(item);

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: t('message.discardTitle'),
      message: t(
        item.mayHaveArrived && !isUploading
          ? 'message.discardUnsure'
          : 'message.discardUnsent',
      ),
      confirmLabel: t('common:delete'),
      cancelLabel: t('sync:withdraw.keep'),
      danger: true,
    });
    if (confirmed) await dismissWrite(item);
  }

  return (
    <Bubble
      pending={state !== 'sending'}
      from={null}
      text={item.request.body?.text}
      photo={uri && <ChatPhoto uri={uri} />}
      note={
        progress === undefined
          ? t(`message.${state}`)
          : t('sync:uploading', {percent: Math.round(progress * 100)})
      }>
      {item.error && (
        <Text variant="detail" color="danger">
          {item.error.message}
        </Text>
      )}
      {(state !== 'sending' || isUploading) && (
        <View className="flex-row justify-end gap-2 pb-1">
          <IconButton
            variant="well"
            icon={Trash}
            label={t('message.discard')}
            onPress={() => void discard()}
          />
          {state !== 'sending' && (
            <IconButton
              variant="well"
              icon={RotateCw}
              color="danger"
              label={t('message.retry')}
              onPress={() => void retryWrite(item)}
            />
          )}
        </View>
      )}
    </Bubble>
  );
}
