import {initialsOf} from '@physio/contract';
import type {ReactElement} from 'react';
import {Image, View} from 'react-native';
import {Text} from './Text';

const sizes = {
  small: {box: 'h-10 w-10', text: 'detail'},
  regular: {box: 'h-14 w-14', text: 'heading'},
  large: {box: 'h-20 w-20', text: 'title'},
} as const;

interface Props {
  name: string;
  /** Covers the initials once it has loaded. */
  uri?: string | null;
  size?: keyof typeof sizes;
}

export function Avatar({name, uri, size = 'regular'}: Props): ReactElement {
  const {box, text} = sizes[size];
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full bg-tint ${box}`}>
      <Text
        variant={text}
        weight="medium"
        color="accentText"
        allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
      {uri ? <Image source={{uri}} className="absolute h-full w-full" /> : null}
    </View>
  );
}
