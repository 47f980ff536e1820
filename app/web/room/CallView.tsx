import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Card, Text} from '@/components/kit';
import type {CallState} from './callState';
import {Picture} from './Picture';

/** The other person, one's own picture in a corner, and where the call stands. */
export function CallView({state}: {state: CallState}): ReactElement {
  const {t} = useTranslation('room');
  const {stage, own, other, ownStream, otherStream} = state;
  const name = state.admission?.otherName ?? '';
  return (
    <Card padding="tight" className="flex-1">
      <View className="flex-1 overflow-hidden rounded-xl bg-well">
        {otherStream && (
          <Picture stream={otherStream} label={t('other', {name})} />
        )}
        {!(otherStream && other.camera) && name !== '' && (
          <View className="absolute inset-0 items-center justify-center bg-well">
            <Avatar name={name} size="large" />
          </View>
        )}
        {ownStream && own.camera && (
          <View className="absolute bottom-2 right-2 aspect-[3/4] w-1/4 max-w-32 overflow-hidden rounded-xl bg-card">
            <Picture own stream={ownStream} label={t('you')} />
          </View>
        )}
      </View>
      <View role="status" className="p-2.5">
        <Text variant="strong">{t(`status.${stage}`, {name})}</Text>
        {!other.microphone && (
          <Text variant="detail">{t('status.muted', {name})}</Text>
        )}
        {!other.camera && (
          <Text variant="detail">{t('status.hidden', {name})}</Text>
        )}
      </View>
    </Card>
  );
}
