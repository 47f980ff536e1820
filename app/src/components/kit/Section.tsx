import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from './Card';
import {Text} from './Text';

interface Props {
  title: string;
  note?: string;
  children: ReactNode;
}

/** A card under a heading. */
export function Section({title, note, children}: Props): ReactElement {
  return (
    <Card role="region" aria-label={title} className="gap-3">
      <View>
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        {note !== undefined && <Text variant="label">{note}</Text>}
      </View>
      {children}
    </Card>
  );
}
