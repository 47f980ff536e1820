import {Linking} from 'react-native';
import {call} from '@/api';
import {showToast} from '@/components/kit';
import {i18n} from '@/i18n';

/** The call runs in the system's browser, which has WebRTC built in. */
export async function joinRoom(appointmentId: string): Promise<void> {
  const room = await call('joinRoom', {params: {id: appointmentId}});
  if (room.error) return showToast(room.error.message, 'danger');
  await Linking.openURL(room.data.joinUrl).catch(() =>
    showToast(i18n.t('room:noBrowser'), 'danger'),
  );
}
