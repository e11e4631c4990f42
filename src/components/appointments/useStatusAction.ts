import { useTranslation } from 'react-i18next';

import { useChangeStatus, type Appointment, type StatusAction } from '../../api/appointments';
import { useRequestNotificationPermission } from '../../notifications/useRequestNotificationPermission';
import { formatMoney } from '../../utils';
import { formatOtherPartyName } from '../../utils/appointments';
import { useConfirm } from '../ConfirmProvider';
import { useSnackbar } from '../SnackbarProvider';

/** Runs a dietitian's action and reports its result. Every action but confirming asks first. */
export function useStatusAction(appointment: Appointment, onSettled?: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const requestNotificationPermission = useRequestNotificationPermission();
  const mutation = useChangeStatus(appointment);
  const textValues = { name: formatOtherPartyName(appointment, 'dietitian'), price: formatMoney(appointment.price) };

  function confirmAction(action: Exclude<StatusAction, 'confirm'>) {
    return confirm({
      title: t(`appointments.prompts.${action}.title`),
      message: t(`appointments.prompts.${action}.message`, textValues),
      confirmLabel: t(`appointments.prompts.${action}.confirmLabel`),
      isDestructive: action !== 'complete',
    });
  }

  async function runAction(action: StatusAction) {
    if (action !== 'confirm' && !(await confirmAction(action))) {
      return;
    }
    try {
      await mutation.mutateAsync(action);
      showMessage(t(`appointments.results.${action}`, textValues));
      if (action === 'confirm') {
        void requestNotificationPermission();
      }
    } catch (error) {
      showError(error);
    }
    onSettled?.();
  }

  return { runAction, runningAction: mutation.isPending ? mutation.variables : null };
}
