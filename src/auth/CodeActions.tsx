import { useTranslation } from 'react-i18next';

import { getServerNow, useNow } from '../api';
import { Button, type ButtonProps } from '../components';
import { formatCountdown } from '../utils';
import { CODE_LENGTH, type CodeEntry } from './useCodeEntry';

function ResendButton({ entry, variant }: { entry: CodeEntry; variant: ButtonProps['variant'] }) {
  const { t } = useTranslation();
  // `resendAt` can change between ticks, and the last tick's time would then add up to a second to the wait.
  useNow(1000);
  const remainingMs = (entry.resendAt ?? 0) - getServerNow().getTime();
  const readyLabel = entry.hasSentCode ? t('auth.code.resend') : t('auth.welcome.sendCode');

  return (
    <Button
      label={remainingMs > 0 ? t('auth.code.resendIn', { time: formatCountdown(remainingMs) }) : readyLabel}
      variant={variant}
      isDisabled={remainingMs > 0 || entry.isVerifying}
      isLoading={entry.isSending}
      requiresNetwork
      onPress={entry.sendCode}
    />
  );
}

export function CodeActions({ entry }: { entry: CodeEntry }) {
  const { t } = useTranslation();
  if (entry.needsNewCode || !entry.hasSentCode) {
    return <ResendButton entry={entry} variant="primary" />;
  }
  return (
    <>
      <Button
        label={entry.canRetry ? t('common.retry') : t('auth.code.verify')}
        isDisabled={entry.code.length < CODE_LENGTH}
        isLoading={entry.isVerifying}
        requiresNetwork
        onPress={entry.submitCode}
      />
      <ResendButton entry={entry} variant="text" />
    </>
  );
}
