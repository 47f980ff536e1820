import type {Exercise} from '@physio/contract';
import {useIsFocused} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {EmptyState, IconButton} from '@/components/kit';
import {useOffline} from '@/hooks';
import {useClip} from '@/hooks/workouts/useClip';
import {hasPicture, Video} from '@/lib/playback';
import {useColors} from '@/themes';

interface Props {
  exercise: Pick<Exercise, 'ownerId' | 'title' | 'videoUrl'>;
}

/** An exercise's video on a loop, from the device if it was downloaded. */
export function ExerciseClip({exercise}: Props): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const colors = useColors();
  const {source, loaded, failed, retry, onLoad, onError} = useClip(
    exercise.videoUrl,
  );
  const [paused, setPaused] = useState(false);
  const [muted, setMuted] = useState(true);
  const focused = useIsFocused();
  const offline = useOffline();

  if (failed)
    return (
      <EmptyState
        icon={VideoOff}
        title={t(offline ? 'clip.notDownloaded' : 'clip.failed')}
        message={t('clip.followText')}
        action={{label: t('common:retry'), onPress: retry}}
      />
    );
  return (
    <View
      role="group"
      aria-label={t('clip.label', {title: exercise.title})}
      className="aspect-[4/3] w-full justify-center overflow-hidden rounded-2xl bg-neutral-soft">
      {!loaded && (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.accent}
        />
      )}
      {source && (
        <Video
          key={source.uri}
          repeat
          source={source}
          muted={muted}
          paused={paused || !focused || !loaded}
          resizeMode="contain"
          // A silent loop must not stop the user's own music.
          disableFocus={muted}
          mixWithOthers="mix"
          ignoreSilentSwitch="ignore"
          style={StyleSheet.absoluteFill}
          onLoad={video => (hasPicture(video) ? onLoad() : onError())}
          onError={onError}
        />
      )}
      <View className="absolute right-2 top-2 flex-row gap-2">
        {/* The built-in clips have no sound. */}
        {exercise.ownerId !== null && (
          <IconButton
            icon={muted ? VolumeX : Volume2}
            label={t(muted ? 'clip.unmute' : 'clip.mute')}
            onPress={() => setMuted(!muted)}
          />
        )}
        <IconButton
          icon={paused ? Play : Pause}
          label={t(paused ? 'clip.play' : 'clip.pause')}
          onPress={() => setPaused(!paused)}
        />
      </View>
    </View>
  );
}
