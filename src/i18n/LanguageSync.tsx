import { useEffect } from 'react';

import { useUpdateAccount } from '../api/account';
import { useCurrentUser } from '../auth';
import { useIsOffline } from '../offline/connectivity';
import { useLanguage } from './useLanguage';

/**
 * Stores the app's language in the account, because the server writes notifications and SMS in the stored one.
 * A failed request is repeated at the next reconnection or start.
 */
export function LanguageSync() {
  const { language } = useLanguage();
  const { locale: storedLanguage } = useCurrentUser();
  const isOffline = useIsOffline();
  const { mutate: updateAccount } = useUpdateAccount();

  useEffect(() => {
    if (!isOffline && language !== storedLanguage) {
      updateAccount({ locale: language });
    }
  }, [isOffline, language, storedLanguage, updateAccount]);

  return null;
}
