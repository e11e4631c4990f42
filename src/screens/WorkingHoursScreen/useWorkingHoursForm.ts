import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveWorkingHours, type WeeklyHours } from '../../api/workingHours';
import { useSnackbar } from '../../components';
import type { ConflictingAppointment } from '../../components/practice';
import { useForm, useUnsavedChangesGuard, type Form } from '../../hooks';
import { useLatestInitialValues } from '../../hooks/useLatestInitialValues';
import { SUGGESTED_RANGES } from './ranges';

export function useWorkingHoursForm(savedHours: WeeklyHours, isOnboarding: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const mutation = useSaveWorkingHours();
  const [conflicts, setConflicts] = useState<ConflictingAppointment[]>([]);
  const isSuggestion = isOnboarding && savedHours.ranges.length === 0 && !mutation.isSuccess;
  const initialValues = useMemo(
    () => (isSuggestion ? { ...savedHours, ranges: SUGGESTED_RANGES } : savedHours),
    [isSuggestion, savedHours],
  );

  const form: Form<WeeklyHours> = useForm({
    initialValues,
    // The controls can produce only well-formed values, and the server checks the ranges.
    schema: z.custom<WeeklyHours>(),
    async onSubmit(hours) {
      const { conflictingAppointments } = await mutation.mutateAsync(hours);
      form.resetForm({ values: hours });
      if (conflictingAppointments.length > 0) {
        setConflicts(conflictingAppointments);
      } else if (isOnboarding && navigation.isFocused()) {
        navigation.navigate('Publish', { isOnboarding });
      } else {
        showMessage(t('workingHours.saved'));
      }
    },
  });
  useLatestInitialValues(form, initialValues);
  useUnsavedChangesGuard(form.dirty);

  return { form, isSuggestion, conflicts, dismissConflicts: () => setConflicts([]) };
}
