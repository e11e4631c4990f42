import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api';
import { useSetPhoto } from '../api/photo';
import { useCurrentUser, useSession } from '../auth';
import { useDevice } from '../device/DeviceContext';
import type { LocalFile } from '../device/types';
import { useIsOffline } from '../hooks';
import { colors, layout, radius, spacing } from '../theme';
import { Avatar, Button, Icon, Text, Touchable, useConfirm } from '.';

const AVATAR_SIZE = 96;
const BADGE_SIZE = 34;

/** The signed-in user's photo. A change is saved at once, apart from any form around it. */
export function PhotoField() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { updateUser } = useSession();
  const { photoPicker } = useDevice();
  const mutation = useSetPhoto();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function savePhoto(file: LocalFile | null) {
    setErrorMessage(undefined);
    try {
      await updateUser(await mutation.mutateAsync(file));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function pickPhoto() {
    const file = await photoPicker.pickPhoto().catch(() => setErrorMessage(t('profile.photo.pickerFailed')));
    if (file) {
      await savePhoto(file);
    }
  }

  async function removePhoto() {
    if (
      await confirm({ title: t('profile.photo.removeTitle'), confirmLabel: t('common.delete'), isDestructive: true })
    ) {
      await savePhoto(null);
    }
  }

  return (
    <View style={layout.center}>
      <Touchable
        aria-label={t(user.photoUrl ? 'profile.photo.change' : 'profile.photo.add')}
        aria-busy={mutation.isPending}
        accessibilityHint={isOffline ? t('common.offline.actionDisabled') : undefined}
        disabled={isOffline || mutation.isPending}
        onPress={pickPhoto}
      >
        <Avatar name={user.fullName} photoUrl={user.photoUrl} size={AVATAR_SIZE} />
        <View style={[layout.center, styles.badge, isOffline && styles.disabledBadge]}>
          {mutation.isPending ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={16} color={isOffline ? 'textDisabled' : 'onPrimary'} />
          )}
        </View>
      </Touchable>
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger" align="center" style={styles.error}>
          {errorMessage}
        </Text>
      ) : null}
      {user.photoUrl ? (
        <Button
          variant="dangerText"
          label={t('profile.photo.remove')}
          isDisabled={mutation.isPending}
          requiresNetwork
          onPress={removePhoto}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  disabledBadge: { backgroundColor: colors.raised },
  error: { marginTop: spacing.sm },
});
