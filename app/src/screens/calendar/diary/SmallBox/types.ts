import type {ReactNode} from 'react';

/** A button with a line of title and some lines of detail. A week draws a hundred of them. */
export interface SmallBoxProps {
  name: string;
  title: string;
  titleLines: 1 | 2;
  isMuted: boolean;
  detail?: string;
  detailLines?: number;
  className: string;
  frame: {top: number; left: number; width: number; height: number};
  /** Gets how far down the box the tap fell. */
  onPress: (y: number) => void;
  /** Lies behind the words. */
  children?: ReactNode;
}
