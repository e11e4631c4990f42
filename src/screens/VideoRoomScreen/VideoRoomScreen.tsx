import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Screen, useConfirm } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useBottomInset } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { CallStatus } from './CallStatus';
import { JOIN_SCRIPT } from './joinScript';
import { styles } from './styles';
import { useCall } from './useCall';

export function VideoRoomScreen({ route, navigation }: ScreenProps<'VideoRoom'>) {
  const { t } = useTranslation();
  const { CallView, permissions } = useDevice();
  const confirm = useConfirm();
  const bottomInset = useBottomInset();
  const { state, reconnect, handleLoad, handleError } = useCall(route.params.appointmentId);

  usePreventRemove(state.status === 'active', async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('video.leave.title'),
      message: t('video.leave.message'),
      confirmLabel: t('video.leave.confirm'),
      cancelLabel: t('video.leave.stay'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  function renderFooter() {
    switch (state.status) {
      case 'denied':
        return (
          <>
            <Button label={t('video.denied.openSettings')} icon="cog-outline" onPress={permissions.openSettings} />
            <Button label={t('common.retry')} variant="secondary" onPress={reconnect} />
          </>
        );
      case 'failed':
        return <Button label={t('common.retry')} icon="refresh" requiresNetwork onPress={reconnect} />;
      case 'notOpen':
        return <Button label={t('video.notOpen.goBack')} variant="secondary" onPress={navigation.goBack} />;
      default:
        return null;
    }
  }

  if (!('url' in state)) {
    return (
      <Screen title={t('video.title')} footer={renderFooter()} contentStyle={styles.statusContent}>
        <CallStatus state={state} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('video.title')}
      isScrollable={false}
      contentStyle={{ marginBottom: bottomInset }}
      actions={<IconButton icon="refresh" label={t('video.reconnect')} requiresNetwork onPress={reconnect} />}
    >
      <CallView url={state.url} injectedScript={JOIN_SCRIPT} onLoad={handleLoad} onError={handleError} />
      {state.status === 'loading' ? (
        <View style={[StyleSheet.absoluteFill, styles.loadingOverlay]}>
          <CallStatus state={state} />
        </View>
      ) : (
        <Button
          label={t('video.leave.action')}
          icon="phone-hangup"
          variant="danger"
          isCompact
          onPress={navigation.goBack}
          style={styles.leaveButton}
        />
      )}
    </Screen>
  );
}
