import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from './Card';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  children: ReactNode;
}

/** A card that keeps its content out of the way until it is asked for. */
export function Disclosure({title, children}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Card padding="rows">
      <Touchable
        aria-expanded={open}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => setOpen(!open)}>
        <Text variant="detail" className="flex-1">
          {title}
        </Text>
        <Icon icon={open ? ChevronUp : ChevronDown} color="muted" />
      </Touchable>
      {open && <View className="gap-2 pb-2.5">{children}</View>}
    </Card>
  );
}
