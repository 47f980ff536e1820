import type {OutboxItem} from '@/api';

/** The free text in a write, shown with its refusal so that it can be copied. */
export function typedText(item: OutboxItem): string | null | undefined {
  switch (item.name) {
    case 'book':
      return item.request.body.survey.description;
    case 'changeAppointment':
      return item.request.body?.notes;
    case 'createReview':
      return item.request.body.text;
    case 'putMyProfile':
      return item.request.body.bio;
    case 'addBlock':
      return item.request.body.label;
    case 'createExercise':
      return item.request.body.instructions;
    default:
      return undefined;
  }
}
