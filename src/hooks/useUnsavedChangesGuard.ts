import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/ConfirmProvider';

/** Returns a function that resolves to true when there are no changes, or the user agrees to discard them. */
export function useConfirmDiscard(hasChanges: boolean): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async () =>
    !hasChanges ||
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/** Asks before any navigation removes the screen. Call the returned function just before leaving after a save. */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasChanges);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
