import type {Exercise} from '@physio/contract';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {publicAddress} from '@/api/videos/remote';
import {Icon} from '@/components/kit';
import {useImage} from '@/hooks';

function Picture({uri}: {uri: string | undefined}): ReactElement | null {
  return uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null;
}

function ProtectedPicture({path}: {path: string}): ReactElement {
  return <Picture uri={useImage(path).currentData} />;
}

interface Props {
  exercise: Pick<Exercise, 'thumbnailUrl'>;
}

/** The icon shows until the picture covers it, and stays if there is none. */
export function ExerciseThumbnail({exercise}: Props): ReactElement {
  const path = exercise.thumbnailUrl;
  const uri = path === null ? undefined : publicAddress(path);
  return (
    <View
      aria-hidden
      className="h-[54px] w-[72px] items-center justify-center overflow-hidden rounded-xl bg-tint">
      <Icon icon={Dumbbell} color="accentText" />
      {path && !uri ? <ProtectedPicture path={path} /> : <Picture uri={uri} />}
    </View>
  );
}
