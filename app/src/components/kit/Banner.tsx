import type {Tone} from '@physio/client';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {classes} from './classes';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {toneSurfaces} from './tones';

const icons: Record<Tone, Glyph> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
  info: Info,
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: ButtonProps;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = icons[tone],
  action,
}: Props): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={classes(
        'flex-row flex-wrap items-center justify-end rounded-2xl px-3.5',
        toneSurfaces[tone],
      )}>
      <View className="min-w-48 flex-1 flex-row items-center gap-2.5 py-3">
        <Icon icon={icon} color={tone} />
        <View className="flex-1">
          {title !== undefined && (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          )}
          <Text variant="detail" color={tone}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="ghost" className="-mr-2" {...action} />}
    </View>
  );
}
