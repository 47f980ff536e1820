import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useColors} from '@/themes';
import {Button, type ButtonProps} from './Button';
import {Card} from './Card';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

// Each state is its own card, so it reads on the gradient and merges into another card.

export function LoadingState({label}: {label?: string}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Card padding="none" className="items-center py-10">
      <ActivityIndicator
        aria-label={label ?? t('loading')}
        size="large"
        color={colors.accent}
      />
    </Card>
  );
}

interface EmptyProps {
  icon: Glyph;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyProps): ReactElement {
  return (
    <Card padding="none" className="items-center gap-1 px-5 py-6">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-full bg-tint">
        <Icon icon={icon} color="accentText" size={26} />
      </View>
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="tinted" className="mt-3" {...action} />}
    </Card>
  );
}

interface ErrorProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message,
  onRetry,
}: ErrorProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon={CloudAlert}
        title={title ?? t('error.title')}
        message={message ?? t('error.message')}
        action={{label: t('retry'), onPress: onRetry}}
      />
    </View>
  );
}
