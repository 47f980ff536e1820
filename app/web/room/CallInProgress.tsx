import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {classes, Page} from '@/components/kit';
import type {Call} from './Call';
import type {CallState} from './callState';
import {CallView} from './CallView';
import {Controls} from './Controls';

/** Lower than this, as on a phone held sideways, the controls stand beside the picture. */
const SHORT_WINDOW = 480;

interface Props {
  call: Call;
  state: CallState;
}

/** The picture takes the room that the status and the controls leave, so nothing covers them. */
export function CallInProgress({call, state}: Props): ReactElement {
  const {t} = useTranslation('room');
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <Page scroll={false} title={isShort ? undefined : t('title')}>
      <View
        className={classes('flex-1 gap-2 pb-3', isShort && 'flex-row pt-1')}>
        <CallView state={state} />
        <Controls call={call} state={state} upright={isShort} />
      </View>
    </Page>
  );
}
