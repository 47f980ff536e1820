import type {SpecialistDossier} from '@physio/contract';
import {t} from 'i18next';

export function describeBookability({obstacles}: SpecialistDossier): string {
  if (obstacles.length === 0) return t('bookability.yes');
  const reasons = obstacles.map(obstacle => t(`bookability.${obstacle}`));
  return t('bookability.no', {reasons: reasons.join(', ')});
}
