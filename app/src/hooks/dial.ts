import {Linking} from 'react-native';
import {showToast} from '@/components/kit';
import {i18n} from '@/i18n';

/** Hands a number to the device's phone app, which asks before it calls. */
export function dial(phone: string): void {
  // "(0)" marks a digit that is left out after the country's code.
  const number = phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  Linking.openURL(`tel:${number}`).catch(() =>
    showToast(i18n.t('appointment:phone.noApp', {phone}), 'warning'),
  );
}
