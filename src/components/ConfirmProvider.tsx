import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompt } from '../hooks/usePrompt';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

const ConfirmContext = createContext<((options: ConfirmOptions) => Promise<boolean>) | null>(null);

/** Returns a function that asks a question in a sheet, and resolves to true when the user confirms. */
export function useConfirm() {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { request, openPrompt, closePrompt } = usePrompt<ConfirmOptions>();

  return (
    <ConfirmContext value={openPrompt}>
      {children}
      {request && (
        <BottomSheet
          title={request.title}
          onDismiss={() => closePrompt(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => closePrompt(true)}
              />
              <Button
                label={request.cancelLabel ?? t('common.cancel')}
                variant="secondary"
                onPress={() => closePrompt(false)}
              />
            </>
          }
        >
          {request.message ? <Text color="textBody">{request.message}</Text> : null}
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
