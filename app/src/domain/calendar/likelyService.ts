import {
  likeliestFirst,
  type LinkedPatient,
  type Service,
} from '@physio/contract';

/** The patient's last service, unless that is one for new patients. */
export function likelyService(
  offered: readonly Service[],
  patient: Pick<LinkedPatient, 'lastServiceId'> | undefined,
): Service | undefined {
  const last = offered.find(({id}) => id === patient?.lastServiceId);
  if (last && last.audience !== 'new') return last;
  const alike = offered.filter(({mode}) => !last || mode === last.mode);
  return likeliestFirst(alike, Boolean(patient?.lastServiceId))[0];
}
