import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {Button} from '../Button';
import {Text} from '../Text';
import {Layer} from './Layer';
import {Scrim} from './Scrim';

export interface Question {
  title: string;
  message?: string;
  /** Names the action: "Cancel visit", never "Yes". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Props extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger = false,
  onAnswer,
}: Props): ReactElement {
  const {t} = useTranslation();
  const decline = (): void => onAnswer(false);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Layer label={title} onDismiss={decline}>
      <Scrim onPress={decline} />
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-6 py-16">
        <View className="max-h-full w-full max-w-[350px] gap-5 rounded-3xl bg-card p-5">
          <ScrollView contentContainerClassName="gap-2">
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              className="text-center">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="muted" className="text-center">
                {message}
              </Text>
            )}
          </ScrollView>
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="neutral"
              className="grow"
              label={cancelLabel ?? t('cancel')}
              onPress={decline}
            />
            <Button
              variant={danger ? 'danger' : 'filled'}
              className="grow"
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </Layer>
  );
}
