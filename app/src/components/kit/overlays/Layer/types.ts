import type {ReactNode} from 'react';

export interface LayerProps {
  label: string;
  /** Android's back button, Escape, or VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}
