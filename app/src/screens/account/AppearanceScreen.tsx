import {ACCENTS} from '@physio/client';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceRow, Page, Section, showToast} from '@/components/kit';
import {useObservable} from '@/hooks/useObservable';
import type {ScreenProps} from '@/navigation/routes';
import {changeLook, look, type Look} from '@/store/appearance';
import {THEME_MODES} from '@/themes';
import {AccentSwatch} from './components/AccentSwatch';

export function AppearanceScreen({
  navigation,
}: ScreenProps<'Appearance'>): ReactElement {
  const {t} = useTranslation('account');
  const chosen = useObservable(look);

  function choose(change: Partial<Look>): void {
    changeLook(change).catch(() =>
      showToast(t('appearance.notKept'), 'warning'),
    );
  }

  return (
    <Page title={t('settings.appearance')} onBack={() => navigation.goBack()}>
      <Section title={t('appearance.colour')}>
        <View
          role="radiogroup"
          aria-label={t('appearance.colour')}
          className="flex-row flex-wrap gap-2">
          {ACCENTS.map(accent => (
            <AccentSwatch
              key={accent}
              accent={accent}
              selected={accent === chosen.accent}
              onPress={() => choose({accent})}
            />
          ))}
        </View>
      </Section>
      <Section title={t('appearance.brightness')}>
        <View
          role="radiogroup"
          aria-label={t('appearance.brightness')}
          className="gap-2">
          {THEME_MODES.map(mode => (
            <ChoiceRow
              key={mode}
              label={t(`appearance.mode.${mode}`)}
              selected={mode === chosen.mode}
              onPress={() => choose({mode})}
            />
          ))}
        </View>
      </Section>
    </Page>
  );
}
