import type {PlanItem} from '@physio/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, RowText, Text, Touchable} from '@/components/kit';
import {ExerciseClip} from '@/components/workouts/ExerciseClip';
import {ExerciseThumbnail} from '@/components/workouts/ExerciseThumbnail';
import {describeDose} from '@/domain/workouts/describe';

interface Props {
  item: PlanItem;
  open: boolean;
  onToggle: () => void;
}

/** An exercise of a plan, which opens to show its video and instructions. */
export function PlanItemRow({item, open, onToggle}: Props): ReactElement {
  const {exercise} = item;
  return (
    <View className="gap-2">
      <Touchable
        aria-expanded={open}
        className="flex-row items-center gap-3"
        onPress={onToggle}>
        <ExerciseThumbnail exercise={exercise} />
        <RowText>
          <Text>{exercise.title}</Text>
          <Text variant="detail">{describeDose(item)}</Text>
        </RowText>
        <Icon icon={open ? ChevronUp : ChevronDown} color="muted" />
      </Touchable>
      {open && (
        <>
          <ExerciseClip exercise={exercise} />
          <Text>{exercise.instructions}</Text>
        </>
      )}
    </View>
  );
}
