import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLateModule} from '@/lib/lateModules';
import {Dialog} from '../Dialog';
import type {Sheet as LoadedSheet} from '../Sheet';
import {sheetModule} from './module';

export function Sheet(
  props: ComponentProps<typeof LoadedSheet>,
): ReactElement | null {
  const {t} = useTranslation();
  const {module, failed} = useLateModule(sheetModule, props.open);
  if (module) return <module.Sheet {...props} />;
  if (!failed || !props.open) return null;
  return (
    <Dialog
      title={t('error.title')}
      message={t('error.message')}
      confirmLabel={t('retry')}
      onAnswer={retries =>
        retries ? window.location.reload() : props.onClose()
      }
    />
  );
}
