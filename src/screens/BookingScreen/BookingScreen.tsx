import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api';
import { Avatar, QueryView, Screen, Skeleton, SkeletonRows, Text, TextField, useSnackbar } from '../../components';
import { ModePicker, SlotPicker, SlotPickerSkeleton } from '../../components/SlotPicker';
import type { ScreenProps } from '../../navigation';
import { useRequestNotificationPermission } from '../../notifications/useRequestNotificationPermission';
import { layout } from '../../theme';
import { formatDietitianName } from '../../utils';
import { formatLocation } from '../../utils/dietitians';
import { BookingFooter } from './BookingFooter';
import { MAX_NOTE_LENGTH, useBookingForm } from './useBookingForm';

export function BookingScreen({ route: { params }, navigation }: ScreenProps<'Booking'>) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const requestNotificationPermission = useRequestNotificationPermission();
  const booking = useBookingForm(params, (appointmentId) => {
    // After the user has left, `replace` would remove whichever screen is open.
    if (navigation.isFocused()) {
      navigation.replace('AppointmentDetail', { appointmentId, justBooked: true });
    } else {
      showMessage(t('appointments.detail.requestSent'));
    }
    void requestNotificationPermission();
  });
  const { form, dietitianQuery, offer } = booking;
  const isBookable = offer !== undefined && !hasErrorCode(dietitianQuery.error, 'not_found');

  const skeleton = (
    <>
      <SkeletonRows count={1} />
      <Skeleton height={46} />
      <SlotPickerSkeleton />
    </>
  );

  return (
    <Screen title={t('booking.title')} footer={isBookable && <BookingFooter booking={booking} />}>
      <QueryView query={dietitianQuery} skeleton={skeleton}>
        {(dietitian) => (
          <>
            <View style={layout.row}>
              <Avatar name={dietitian.fullName} photoUrl={dietitian.photoUrl} />
              <View style={layout.fill}>
                <Text variant="bodyStrong">{formatDietitianName(dietitian)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t('booking.duration', { count: dietitian.slotMinutes })} · {formatLocation(dietitian)}
                </Text>
              </View>
            </View>
            {offer && <ModePicker dietitian={dietitian} value={offer.mode} onChange={booking.setMode} />}
            <SlotPicker dietitianId={dietitian.id} value={booking.start} onChange={booking.setStart} />
            <TextField
              label={t('booking.note')}
              placeholder={t('booking.notePlaceholder')}
              multiline
              minHeight={68}
              characterLimit={MAX_NOTE_LENGTH}
              {...form.bindText('note')}
            />
            <Text variant="small" color="textSecondary">
              {t('booking.terms')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
