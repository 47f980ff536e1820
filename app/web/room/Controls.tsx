import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {classes, Icon, Text, Touchable, type Glyph} from '@/components/kit';
import type {Call} from './Call';
import type {CallState} from './callState';

const looks = {
  on: {circle: 'bg-tint', color: 'accentText'},
  off: {circle: 'bg-primary', color: 'onFill'},
  danger: {circle: 'bg-danger-fill', color: 'onFill'},
} as const;

interface ControlProps {
  icon: Glyph;
  label: string;
  look: keyof typeof looks;
  onPress: () => void;
}

function Control({icon, label, look, onPress}: ControlProps): ReactElement {
  const {circle, color} = looks[look];
  return (
    <Touchable className="w-20 grow items-center gap-1" onPress={onPress}>
      <View
        className={`h-12 w-12 items-center justify-center rounded-full ${circle}`}>
        <Icon icon={icon} color={color} />
      </View>
      <Text variant="label" color="ink" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  call: Call;
  state: CallState;
  /** One above another. */
  upright: boolean;
}

export function Controls({call, state, upright}: Props): ReactElement {
  const {t} = useTranslation('room');
  const {microphone, camera} = state.own;
  const hasCamera = state.ownStream?.getVideoTracks().length !== 0;
  return (
    <View
      className={classes(
        'rounded-[31px] border border-neutral-soft bg-card p-2.5',
        upright ? 'gap-1 self-center py-1.5' : 'flex-row',
      )}>
      <Control
        icon={microphone ? Mic : MicOff}
        label={t(microphone ? 'mute' : 'unmute')}
        look={microphone ? 'on' : 'off'}
        onPress={() => call.switch({microphone: !microphone})}
      />
      {hasCamera && (
        <Control
          icon={camera ? Video : VideoOff}
          label={t(camera ? 'cameraOff' : 'cameraOn')}
          look={camera ? 'on' : 'off'}
          onPress={() => call.switch({camera: !camera})}
        />
      )}
      <Control
        icon={PhoneOff}
        label={t('leave')}
        look="danger"
        onPress={() => call.end('left')}
      />
    </View>
  );
}
