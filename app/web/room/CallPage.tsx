import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionBar, EmptyState, Page, type Glyph} from '@/components/kit';
import {useObservable} from '@/hooks/useObservable';
import type {Call} from './Call';
import {CallInProgress} from './CallInProgress';
import type {Ending} from './callState';

const icons: Record<Ending, Glyph> = {
  left: PhoneOff,
  replaced: MonitorSmartphone,
  closed: DoorClosed,
  denied: VideoOff,
  noDevice: VideoOff,
  unsupported: VideoOff,
  unreachable: CloudAlert,
  noRoute: CloudAlert,
  noRelay: CloudAlert,
};

export function CallPage({call}: {call: Call}): ReactElement {
  const {t} = useTranslation('room');
  const state = useObservable(call.state);
  const {ending} = state;
  if (!ending) return <CallInProgress call={call} state={state} />;
  const rejoin = {label: t(`${ending}.action`), onPress: () => call.join()};
  const soundOnly = {
    label: t('soundOnly'),
    onPress: () => call.join({withCamera: false}),
  };
  const cameraFailed = ending === 'denied' || ending === 'noDevice';
  return (
    <Page title={t('title')} footer={<ActionBar action={rejoin} />}>
      <View role="alert">
        <EmptyState
          icon={icons[ending]}
          title={t(`${ending}.title`)}
          message={t(`${ending}.message`)}
          action={cameraFailed ? soundOnly : undefined}
        />
      </View>
    </Page>
  );
}
