import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAppointmentsQuery} from '@/api';
import {ChoiceRow, Sheet} from '@/components/kit';
import {useSheetFor} from '@/hooks/calendar/useSheetFor';

const ANSWERS = ['follow', 'keep'] as const;
type Answer = (typeof ANSWERS)[number];

interface AddressQuestion {
  /** Undefined if the question was closed, which calls the save off. With no coming visit, it is not asked. */
  ask: () => Promise<Answer | undefined>;
  sheet: ReactElement;
}

/** Whether coming visits follow the practice to its new address. */
export function useAddressQuestion(): AddressQuestion {
  const {t} = useTranslation('account');
  const coming = useListAppointmentsQuery({
    view: 'upcoming',
    first: 1,
  }).currentData;
  const question = useSheetFor<(answer?: Answer) => void>();

  function answer(given?: Answer): void {
    question.props?.subject(given);
    question.props?.onClose();
  }

  return {
    ask: () =>
      coming?.length === 0
        ? Promise.resolve('follow')
        : new Promise(resolve => question.show(resolve)),
    sheet: (
      <Sheet
        open={question.props?.open ?? false}
        title={t('practice.moved.title')}
        message={t('practice.moved.message')}
        onClose={() => answer()}>
        {ANSWERS.map(each => (
          <ChoiceRow
            key={each}
            label={t(`practice.moved.${each}`)}
            detail={t(`practice.moved.${each}Detail`)}
            onPress={() => answer(each)}
          />
        ))}
      </Sheet>
    ),
  };
}
