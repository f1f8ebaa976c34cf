import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast/showToast';
import { useLanguage } from '../../contexts/LanguageContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { api } from '../../services/api';
import { hasErrorCode } from '../../services/apiError';
import type { Account } from '../../services/apiTypes';
import { saveSession, sessionStore } from '../../services/session';

export const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

type SignInStep = 'email' | 'code' | 'suspended';

export interface SignIn {
  step: SignInStep;
  hasSessionExpired: boolean;
  email: string;
  code: string;
  errorMessage: string | null;
  isRequestingCode: boolean;
  isVerifying: boolean;
  /** When the next code may be requested, in epoch milliseconds. */
  resendTime: number;
  changeEmail(email: string): void;
  /** Keeps only the digits of `text`, and verifies once there are `CODE_LENGTH` of them. */
  changeCode(text: string): void;
  requestCode(): void;
  verifyCode(): void;
  showEmailStep(): void;
}

export function useSignIn(onSignedIn: (account: Account) => void): SignIn {
  const { t } = useTranslation(['auth', 'errors']);
  const { language } = useLanguage();
  const getErrorMessage = useErrorMessage();
  const [endReason] = useState(sessionStore.getState().endReason);
  const [step, setStep] = useState<SignInStep>(endReason === 'suspended' ? 'suspended' : 'email');
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [resendTime, setResendTime] = useState(0);

  function showCodeStep(): void {
    setCode('');
    setResendTime(Date.now() + RESEND_DELAY_MS);
    setStep('code');
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'account_suspended')) {
      setStep('suspended');
    } else if (step === 'email' && hasErrorCode(error, 'code_requested_too_soon')) {
      // The code that was mailed moments ago is still valid.
      showCodeStep();
    } else {
      setErrorMessage(getErrorMessage(error));
    }
    if (hasErrorCode(error, 'code_incorrect', 'code_expired', 'too_many_code_attempts')) {
      setCode('');
    }
  }

  const codeRequest = useMutation({
    mutationFn: () => api.post('/auth/request-code', { body: { email: email.trim(), language } }),
    onSuccess() {
      if (step === 'code') {
        showToast({ type: 'success', title: t('code.resent') });
      }
      showCodeStep();
    },
    onError: handleError,
  });

  const verification = useMutation({
    mutationFn: (digits: string) =>
      api.post('/auth/verify', { body: { email: email.trim(), code: digits } }),
    async onSuccess({ user: account, accessToken, refreshToken }) {
      await saveSession({ account, accessToken, refreshToken });
      onSignedIn(account);
    },
    onError: handleError,
  });

  function requestCode(): void {
    const isEmpty = email.trim() === '';
    setErrorMessage(isEmpty ? t('errors:invalid_email') : null);
    if (!isEmpty && !codeRequest.isPending) {
      codeRequest.mutate();
    }
  }

  function verifyDigits(digits: string): void {
    const isComplete = digits.length === CODE_LENGTH;
    setErrorMessage(isComplete ? null : t('code.incomplete'));
    if (isComplete && !verification.isPending) {
      verification.mutate(digits);
    }
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH && digits !== code) {
      verifyDigits(digits);
    }
  }

  function changeEmail(text: string): void {
    setEmail(text);
    setErrorMessage(null);
  }

  const showEmailStep = useCallback(() => {
    setErrorMessage(null);
    setStep('email');
  }, []);

  return {
    step,
    hasSessionExpired: endReason === 'expired',
    email,
    code,
    errorMessage,
    isRequestingCode: codeRequest.isPending,
    isVerifying: verification.isPending,
    resendTime,
    changeEmail,
    changeCode,
    requestCode,
    verifyCode: () => verifyDigits(code),
    showEmailStep,
  };
}
