import {MAX_VIDEO_BYTES, MAX_VIDEO_MB} from '@physio/contract';
import Video from 'lucide-react-native/icons/video';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image} from 'react-native';
import {Banner, Button, Field, Text} from '@/components/kit';
import {i18n} from '@/i18n';
import {formatNumber} from '@/i18n/format';
import {discardVideo, pickVideo} from '@/lib/videoPicker';
import type {PickedVideo} from '@/lib/videoPicker/types';

interface Props {
  value: PickedVideo | undefined;
  onChange: (video: PickedVideo) => void;
  error: string | undefined;
}

/** Rounded up, so that a video just over the limit does not read as within it. */
function formatMegabytes(bytes: number): string {
  return formatNumber(Math.ceil((10 * bytes) / 1024 / 1024) / 10, 1);
}

/** Why the server would refuse the video, if it would. */
function faultOf({bytes, format}: PickedVideo): string | undefined {
  if (bytes > MAX_VIDEO_BYTES)
    return i18n.t('plans:video.tooLarge', {
      size: formatMegabytes(bytes),
      max: MAX_VIDEO_MB,
    });
  return format === 'unreadable' ? i18n.t('plans:video.notVideo') : undefined;
}

export function VideoField({value, onChange, error}: Props): ReactElement {
  const {t} = useTranslation('plans');
  const [picking, setPicking] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function pick(): Promise<void> {
    setProblem(undefined);
    setPicking(true);
    try {
      const video = await pickVideo();
      if (!video) return;
      const fault = faultOf(video);
      if (!fault) return onChange(video);
      await discardVideo(video);
      setProblem(fault);
    } catch {
      setProblem(t('video.unreadable'));
    } finally {
      setPicking(false);
    }
  }

  return (
    <Field
      label={t('video.label')}
      hint={t('video.hint', {max: MAX_VIDEO_MB})}
      error={problem ?? error}>
      {value?.thumbnailUri !== undefined && (
        <Image
          accessibilityLabel={t('video.thumbnail')}
          source={{uri: value.thumbnailUri}}
          resizeMode="contain"
          className="h-44 w-full rounded-2xl bg-well"
        />
      )}
      {value && (
        <Text variant="detail" color="ink">
          {t('video.chosen', {size: formatMegabytes(value.bytes)})}
        </Text>
      )}
      {value?.format === 'other' && (
        <Banner
          tone="warning"
          title={t('video.codec.title')}
          message={t('video.codec.message')}
        />
      )}
      <Button
        variant="tinted"
        icon={Video}
        label={t(value ? 'video.replace' : 'video.choose')}
        busy={picking}
        onPress={() => void pick()}
      />
    </Field>
  );
}
