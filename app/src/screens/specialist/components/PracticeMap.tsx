export function PracticeMap(_props: {specialistId: string}): null {
  return null;
}
