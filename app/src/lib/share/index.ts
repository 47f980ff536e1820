import {Share as ShareSheet} from 'react-native';
import {asMessage} from './asMessage';
import type {Share} from './types';

export type {Shared} from './types';

/** The address goes into the message, because Android's sheet ignores `url`. */
export const share: Share = async content => {
  const {title} = content;
  const {action} = await ShareSheet.share(
    {title, message: asMessage(content)},
    {subject: title, dialogTitle: title},
  );
  return action === ShareSheet.dismissedAction ? 'dismissed' : 'shared';
};
