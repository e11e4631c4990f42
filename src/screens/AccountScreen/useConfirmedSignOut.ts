import { useTranslation } from 'react-i18next';

import { useSession } from '../../auth';
import { useConfirm } from '../../components';
import { useUnsentDraftCount } from '../../offline/useNoteDrafts';

export function useConfirmedSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const draftCount = useUnsentDraftCount();

  const question =
    draftCount > 0
      ? {
          title: t('account.signOut.draftsTitle'),
          message: t('account.signOut.draftsMessage', { count: draftCount }),
          confirmLabel: t('account.signOut.discardDrafts'),
          isDestructive: true,
        }
      : {
          title: t('account.signOut.title'),
          message: t('account.signOut.message'),
          confirmLabel: t('account.signOut.action'),
        };

  return async () => {
    if (await confirm(question)) {
      await signOut();
    }
  };
}
