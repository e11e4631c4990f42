import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { useCurrentUser } from '../../auth';
import { IconButton, ListGroup, ListRow, useSnackbar } from '../../components';
import { MODE_ICONS } from '../../constants/modes';
import { formatMoney } from '../../utils';
import { isCallAvailable } from '../../utils/appointments';
import { formatLocation } from '../../utils/dietitians';

const MAPS_SEARCH_URL = Platform.select({ ios: 'https://maps.apple.com/?q=', default: 'geo:0,0?q=' });
const STATUSES_WITHOUT_FEE: Appointment['status'][] = ['declined', 'cancelled_by_client', 'cancelled_by_dietitian'];

export function AppointmentFacts({ appointment, now }: { appointment: Appointment; now: Date }) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const isClient = useCurrentUser().role === 'client';
  const { mode, status, price, note, cancelReason, clinicAddress, isRoomReady } = appointment;
  const address = clinicAddress && `${clinicAddress}, ${formatLocation(appointment)}`;
  const isFeeDue = isClient && (status === 'pending' || status === 'confirmed');

  function describeVenue() {
    if (address) {
      return address;
    }
    if (status === 'pending') {
      return t(`appointments.detail.${mode === 'online' ? 'roomAfterConfirmation' : 'addressAfterConfirmation'}`);
    }
    return isRoomReady && isCallAvailable(appointment, now) ? t('appointments.detail.roomReady') : null;
  }

  function openMaps(query: string) {
    Linking.openURL(MAPS_SEARCH_URL + encodeURIComponent(query)).catch(() =>
      showError(t('appointments.detail.mapsUnavailable')),
    );
  }

  const mapsButton = isClient && address && (
    <IconButton
      icon="directions"
      color="primary"
      label={t('appointments.detail.openMaps')}
      onPress={() => openMaps(address)}
    />
  );

  return (
    <ListGroup>
      {cancelReason ? (
        <ListRow icon="calendar-remove" title={t('appointments.detail.cancelReason')} subtitle={cancelReason} />
      ) : null}
      <ListRow
        icon={MODE_ICONS[mode]}
        title={t(`appointments.detail.${mode}`)}
        subtitle={describeVenue()}
        trailing={mapsButton || undefined}
      />
      {!STATUSES_WITHOUT_FEE.includes(status) && (
        <ListRow
          icon="cash"
          title={formatMoney(price)}
          subtitle={t(isFeeDue ? 'appointments.detail.payDietitian' : 'appointments.detail.sessionFee')}
        />
      )}
      {note ? (
        <ListRow
          icon="text"
          title={t(isClient ? 'appointments.detail.ownNote' : 'appointments.detail.clientNote')}
          subtitle={note}
        />
      ) : null}
    </ListGroup>
  );
}
