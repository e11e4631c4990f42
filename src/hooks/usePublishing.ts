import { useSetPublished } from '../api/profile';
import { useVerifiedAction } from '../auth';
import { useSnackbar } from '../components';
import { useRequestNotificationPermission } from '../notifications/useRequestNotificationPermission';

export function usePublishing() {
  const mutation = useSetPublished();
  const runVerified = useVerifiedAction();
  const requestNotificationPermission = useRequestNotificationPermission();
  const { showError } = useSnackbar();

  /** Resolves to false when the user dismisses the code sheet, or the request fails and its error is shown. */
  async function setPublished(published: boolean): Promise<boolean> {
    try {
      const { isCompleted } = await runVerified('publish_profile', () => mutation.mutateAsync(published));
      if (isCompleted && published) {
        void requestNotificationPermission();
      }
      return isCompleted;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { setPublished, isPending: mutation.isPending };
}
