import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {useSharedValue, withSpring} from 'react-native-reanimated';
import {useColors} from '@/themes';
import {Count} from '../Count';
import {useKeyboardVisible} from '../keyboard';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {
  FLOAT_MARGIN,
  FLOAT_SHADOW,
  TAB_BAR_HEIGHT,
  useFloatOffset,
} from './insets';

const SPRING = {damping: 14, stiffness: 320, mass: 0.6};

/** The five labels, side by side, still stand apart on a 320 pt phone at this size. */
const LABEL_SCALE_AT_320 = 1.05;
const LARGEST_LABEL_SCALE = 1.4;

interface TabProps {
  label: string;
  spokenLabel: string | undefined;
  badge: BottomTabNavigationOptions['tabBarBadge'];
  icon: BottomTabNavigationOptions['tabBarIcon'];
  focused: boolean;
  onPress: () => void;
}

function Tab({
  label,
  spokenLabel,
  badge,
  icon,
  focused,
  onPress,
}: TabProps): ReactElement {
  const colors = useColors();
  const {width} = useWindowDimensions();
  const labelScale = Math.min(
    LARGEST_LABEL_SCALE,
    Math.max(1, (LABEL_SCALE_AT_320 * width) / 320),
  );
  const scale = useSharedValue(1);
  const color = focused ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      aria-label={spokenLabel ?? label}
      // On iOS, a long press shows the label at the user's full text size.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      // A long label takes room from the short ones.
      className="grow justify-center rounded-full"
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(0.88, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}>
      <Animated.View
        style={{
          alignItems: 'center',
          gap: 2,
          minWidth: 46,
          transform: [{scale}],
        }}>
        <View aria-hidden>
          {icon?.({focused, color: colors[color], size: 22})}
        </View>
        <Text
          variant="tiny"
          color={color}
          weight={focused ? 'medium' : 'regular'}
          numberOfLines={1}
          maxFontSizeMultiplier={labelScale}>
          {label}
        </Text>
        <View className="absolute -top-1.5 left-1/2 flex-row">
          <Count small value={Number(badge ?? 0)} />
        </View>
      </Animated.View>
    </Touchable>
  );
}

/** Reads each tab's `title`, `tabBarIcon`, `tabBarBadge` and `tabBarAccessibilityLabel` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement | null {
  const bottom = useFloatOffset();
  const keyboardVisible = useKeyboardVisible();
  const stackDepth = state.routes[state.index]?.state?.routes.length ?? 1;
  if (keyboardVisible || stackDepth > 1) return null;

  return (
    <View
      role="tablist"
      className="absolute flex-row rounded-full border border-line bg-card px-2"
      style={{
        bottom,
        left: FLOAT_MARGIN,
        right: FLOAT_MARGIN,
        height: TAB_BAR_HEIGHT,
        boxShadow: FLOAT_SHADOW,
      }}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = index === state.index;
        function open(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented)
            navigation.navigate(route.name, route.params);
        }
        return (
          <Tab
            key={route.key}
            label={options?.title ?? route.name}
            spokenLabel={options?.tabBarAccessibilityLabel}
            badge={options?.tabBarBadge}
            icon={options?.tabBarIcon}
            focused={focused}
            onPress={open}
          />
        );
      })}
    </View>
  );
}
