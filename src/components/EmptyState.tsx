import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { layout, radius, spacing, tones, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconBubble, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps) {
  return (
    <View style={[layout.center, styles.container]}>
      <View style={[styles.halo, { backgroundColor: tones[tone].surface }]}>
        <IconBubble name={icon} tone={tone} size={72} />
      </View>
      <Text variant="section" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.xl },
  halo: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radius.full },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: spacing.md },
});
