import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const ROW = 'min-h-12 flex-row items-center gap-3 py-2';

interface Props {
  label: string;
  detail?: string;
  icon?: Glyph;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  detail,
  icon,
  trailing,
  danger = false,
  onPress,
}: Props): ReactElement {
  const color = danger ? 'danger' : 'ink';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <Text color={color}>{label}</Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable className={ROW} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
