import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage, hasErrorCode, type Schema } from '../api';
import { requestCode, type CodeTarget } from '../api/auth';

export const CODE_LENGTH = 6;

interface CodeEntryOptions extends CodeTarget {
  /** Set when the first code has already been requested. */
  initialResendAt?: number;
  onVerified(result: Schema<'VerifyResult'>): Promise<void> | void;
}

export type CodeEntry = ReturnType<typeof useCodeEntry>;

export function useCodeEntry({ phone, action, initialResendAt, onVerified }: CodeEntryOptions) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendAt, setResendAt] = useState(initialResendAt);

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      onVerified(await api.post('/auth/verify', { body: { phone, action, code: enteredCode } })),
    onError(error) {
      if (hasErrorCode(error, 'code_incorrect', 'code_expired', 'code_attempts_exceeded')) {
        setCode('');
      }
    },
  });

  const sending = useMutation({
    mutationFn: () => requestCode({ phone, action }),
    onSuccess(nextResendAt) {
      setResendAt(nextResendAt);
      setCode('');
      verification.reset();
    },
  });

  const { error } = verification;
  const attemptsLeft = hasErrorCode(error, 'code_incorrect') ? error.attemptsLeft : undefined;
  const needsNewCode = attemptsLeft === 0 || hasErrorCode(error, 'code_expired', 'code_attempts_exceeded');

  function getVerificationMessage() {
    if (attemptsLeft === undefined) {
      return error ? getErrorMessage(error) : undefined;
    }
    return attemptsLeft === 0
      ? t('errors.code_attempts_exceeded')
      : t('auth.code.attemptsLeft', { count: attemptsLeft });
  }

  function submitCode(enteredCode = code) {
    sending.reset();
    verification.mutate(enteredCode);
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verification.isPending || digits === code) {
      return;
    }
    setCode(digits);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  return {
    code,
    changeCode,
    submitCode,
    sendCode: sending.mutate,
    resendAt,
    needsNewCode,
    hasSentCode: resendAt !== undefined,
    isSending: sending.isPending,
    isVerifying: verification.isPending,
    /** The request failed without the server judging the code, so the same code can be sent again. */
    canRetry: error !== null && attemptsLeft === undefined && !needsNewCode,
    errorMessage: sending.error ? getErrorMessage(sending.error) : getVerificationMessage(),
  };
}
