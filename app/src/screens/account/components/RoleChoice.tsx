import {APP_ROLES, type AppRole} from '@physio/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceRow, Field} from '@/components/kit';

interface Props {
  value: AppRole | null;
  onChange: (role: AppRole) => void;
  error?: string;
}

export function RoleChoice({value, onChange, error}: Props): ReactElement {
  const {t} = useTranslation('account');
  return (
    <Field label={t('field.role')} error={error}>
      <View role="radiogroup" aria-label={t('field.role')} className="gap-2">
        {APP_ROLES.map(role => (
          <ChoiceRow
            key={role}
            label={t(`role.${role}`)}
            detail={t(`roleDetail.${role}`)}
            selected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
}
