import { createContext, useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api';
import type { CodeTarget } from '../api/auth';
import { BottomSheet, Text } from '../components';
import { usePrompt } from '../hooks/usePrompt';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { formatPhone } from '../utils';
import { CodeActions } from './CodeActions';
import { CodeField } from './CodeField';
import { useCurrentUser } from './SessionProvider';
import { useCodeEntry } from './useCodeEntry';

type CriticalAction = Exclude<CodeTarget['action'], 'sign_in'>;

export type VerifiedResult<Value> = { isCompleted: true; value: Value } | { isCompleted: false };

const VerificationContext = createContext<((target: CodeTarget) => Promise<boolean>) | null>(null);

/** Returns a function that opens the code sheet, and resolves to false when the user dismisses it. */
export function useVerifyPhone() {
  const openSheet = useRequiredContext(VerificationContext, 'VerificationContext');
  const { phone: currentPhone } = useCurrentUser();
  return useCallback(
    (action: CriticalAction, phone = currentPhone) => openSheet({ action, phone }),
    [openSheet, currentPhone],
  );
}

/** Returns a function that runs `request`, and runs it again after the code sheet when the server asks for one. */
export function useVerifiedAction() {
  const verifyPhone = useVerifyPhone();
  return useCallback(
    async <Value,>(
      action: CriticalAction,
      request: () => Promise<Value>,
      phone?: string,
    ): Promise<VerifiedResult<Value>> => {
      try {
        return { isCompleted: true, value: await request() };
      } catch (error) {
        if (!hasErrorCode(error, 'verification_required')) {
          throw error;
        }
      }
      return (await verifyPhone(action, phone))
        ? { isCompleted: true, value: await request() }
        : { isCompleted: false };
    },
    [verifyPhone],
  );
}

function VerificationSheet({ target, onClose }: { target: CodeTarget; onClose(isVerified: boolean): void }) {
  const { t } = useTranslation();
  const entry = useCodeEntry({ ...target, onVerified: () => onClose(true) });
  const { sendCode } = entry;

  useEffect(() => sendCode(), [sendCode]);

  return (
    <BottomSheet
      title={t('auth.verification.title')}
      onDismiss={() => onClose(false)}
      footer={<CodeActions entry={entry} />}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t(entry.hasSentCode ? 'auth.code.sentTo' : 'auth.code.sendingTo', { phone: formatPhone(target.phone) })}
      </Text>
      <CodeField entry={entry} />
    </BottomSheet>
  );
}

export function VerificationProvider({ children }: { children: ReactNode }) {
  const { request: target, openPrompt, closePrompt } = usePrompt<CodeTarget>();
  return (
    <VerificationContext value={openPrompt}>
      {children}
      {target && <VerificationSheet key={target.action + target.phone} target={target} onClose={closePrompt} />}
    </VerificationContext>
  );
}
