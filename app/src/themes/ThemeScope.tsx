import {cssName} from '@physio/client';
import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useColors} from './theme';

/** Sets the CSS variables that colour classes read. A browser's modal needs its own. */
export function ThemeScope({children}: PropsWithChildren): ReactElement {
  const colors = useColors();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, value]) => [
            `--${cssName(token)}`,
            value,
          ]),
        ),
      ),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
