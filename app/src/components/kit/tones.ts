import type {Tone} from '@physio/client';

export const toneSurfaces: Record<Tone, string> = {
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  neutral: 'bg-neutral-soft',
  info: 'bg-info-soft',
};
