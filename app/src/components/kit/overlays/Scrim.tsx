import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {shieldTap} from '../Touchable/TapShield';

/** Dims the screen behind an overlay, and dismisses it on a tap. */
export function Scrim({onPress}: {onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('dismiss')}
      className="absolute inset-0 bg-scrim"
      onPress={event => {
        shieldTap(event);
        onPress();
      }}
    />
  );
}
