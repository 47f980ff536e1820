import type {Specialty} from '@physio/contract';

/** What people call each specialty, folded. */
export const SPECIALTY_WORDS: Record<Specialty, string> = {
  physiotherapist:
    'physiotherapist physiotherapy physio physical therapist therapy pt',
  pediatric_physiotherapist:
    'pediatric paediatric childrens children child kids physiotherapist physiotherapy physio physical therapist therapy pt',
  massage_therapist: 'massage masseur masseuse therapist therapy',
  osteopath: 'osteopath osteopathy osteopathic',
  orthopedist: 'orthopedist orthopaedist orthopedic orthopaedic surgeon doctor',
  rheumatologist: 'rheumatologist rheumatology doctor',
  sports_doctor: 'sports sport medicine doctor',
  rehabilitation_doctor:
    'rehabilitation rehab medical medicine physiatrist doctor',
};
