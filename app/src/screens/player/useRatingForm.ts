import {zodResolver} from '@hookform/resolvers/zod';
import {difficultyScore, painScore} from '@physio/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

export interface Rating {
  pain: number;
  difficulty: number;
}

/** Neither answer is filled in, so that no default passes for the patient's own. */
export function useRatingForm(): UseFormReturn<Rating> {
  const {t} = useTranslation('workouts');
  const rating = z.object({
    pain: z.number(t('rating.painMissing')).pipe(painScore),
    difficulty: z.number(t('rating.difficultyMissing')).pipe(difficultyScore),
  });
  return useForm<Rating>({resolver: zodResolver(rating)});
}
