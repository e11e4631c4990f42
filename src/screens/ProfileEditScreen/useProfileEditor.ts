import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveProfile, type Profile, type RequiredField } from '../../api/profile';
import { useCurrentUser, useSession } from '../../auth';
import { useConfirm, useSnackbar } from '../../components';
import { useForm, useUnsavedChangesGuard, type Form } from '../../hooks';
import { useLatestInitialValues } from '../../hooks/useLatestInitialValues';
import { usePublishing } from '../../hooks/usePublishing';
import { buildChecklist, createProfileSchema, toProfileValues, type ProfileValues } from './profileValues';

export type ProfileEditor = ReturnType<typeof useProfileEditor>;

export function useProfileEditor(profile: Profile) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { updateUser } = useSession();
  const confirm = useConfirm();
  const { showMessage } = useSnackbar();
  const saveMutation = useSaveProfile();
  const publishing = usePublishing();
  const [refusalCount, setRefusalCount] = useState(0);
  const isSavedRef = useRef(false);
  const initialValues = useMemo(() => toProfileValues(profile), [profile]);

  const form: Form<ProfileValues> = useForm({
    initialValues,
    schema: createProfileSchema(),
    async onSubmit(body) {
      const savedProfile = await saveMutation.mutateAsync(body);
      if (savedProfile.fullName !== user.fullName) {
        await updateUser({ ...user, fullName: savedProfile.fullName });
      }
      form.resetForm({ values: toProfileValues(savedProfile) });
      isSavedRef.current = true;
    },
  });
  useLatestInitialValues(form, initialValues);
  useUnsavedChangesGuard(form.dirty);

  const checklist = buildChecklist(profile.publishRequirements, form.values);
  const missingFields = checklist.filter((item) => !item.isComplete).map((item) => item.field);
  const refusedFields = refusalCount > 0 ? missingFields : [];

  /** Resolves to false when a field is invalid or the request fails. */
  async function saveChanges(): Promise<boolean> {
    isSavedRef.current = !form.dirty;
    if (form.dirty) {
      await form.submit();
    }
    return isSavedRef.current;
  }

  async function togglePublished(published: boolean) {
    if (!published) {
      if (await publishing.setPublished(false)) {
        showMessage(t('profile.publishing.unpublishedMessage'));
      }
      return;
    }
    setRefusalCount(missingFields.length > 0 ? refusalCount + 1 : 0);
    if (missingFields.length === 0 && (await saveChanges())) {
      await publishing.setPublished(true);
    }
  }

  async function openPreview() {
    const isSaveAccepted =
      !form.dirty ||
      (await confirm({
        title: t('profile.preview.saveTitle'),
        message: t('profile.preview.saveMessage'),
        confirmLabel: t('profile.preview.saveAndOpen'),
      }));
    if (isSaveAccepted && (await saveChanges()) && navigation.isFocused()) {
      navigation.navigate('ProfilePreview');
    }
  }

  function getFieldError(field: RequiredField): string | undefined {
    const requiredMessage = refusedFields.includes(field) ? t('profile.publishing.required') : undefined;
    return form.getFieldState(field).error ?? requiredMessage;
  }

  return {
    profile,
    form,
    checklist,
    refusedFields,
    refusalCount,
    isBusy: form.isSubmitting || publishing.isPending,
    saveChanges,
    togglePublished,
    openPreview,
    getFieldError,
  };
}
