import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, type ButtonProps} from '@/components/kit';
import {isDone, type Session, type Step} from '../session';

interface Props {
  session: Session;
  onStep: (step: Step) => void;
}

export function Controls({session, onStep}: Props): ReactElement {
  const {t} = useTranslation(['workouts', 'common']);
  const {items, index, timer} = session;
  const done = isDone(session, index);
  const goOn = (): void => onStep({type: 'goTo', index: index + 1});

  function mainButton(): ButtonProps {
    if (timer)
      return {
        variant: 'neutral',
        label: t(timer.kind === 'rest' ? 'player.skipRest' : 'player.stopHold'),
        onPress: () => onStep({type: 'stopTimer'}),
      };
    if (done) return {label: t('common:continue'), onPress: goOn};
    const type = items[index]?.holdSec ? 'startHold' : 'finishSet';
    return {
      label: t(`player.${type}`),
      onPress: () => onStep({type, now: Date.now()}),
    };
  }

  return (
    <View className="flex-row items-center gap-2.5">
      <IconButton
        variant="well"
        icon={SkipBack}
        label={t('player.previous')}
        disabled={index === 0}
        onPress={() => onStep({type: 'goTo', index: index - 1})}
      />
      <Button className="flex-1" {...mainButton()} />
      <IconButton
        variant="well"
        icon={SkipForward}
        label={t(done ? 'player.next' : 'player.skip')}
        onPress={goOn}
      />
    </View>
  );
}
