import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { hasErrorCode } from '../../api';
import { useBookFollowUp } from '../../api/appointments';
import { useDietitian } from '../../api/dietitians';
import { useRecord } from '../../api/records';
import { useCurrentUser } from '../../auth';
import { Avatar, Button, EmptyState, ListRow, QueryView, Screen, SkeletonRows, useSnackbar } from '../../components';
import { SlotFooter, useSlotSubmission } from '../../components/appointments';
import { ModePicker, SlotPicker, SlotPickerSkeleton } from '../../components/SlotPicker';
import type { ScreenProps } from '../../navigation';
import { selectOfferedMode } from '../../utils/dietitians';

export function FollowUpScreen({ route: { params }, navigation }: ScreenProps<'FollowUp'>) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const recordQuery = useRecord(params.recordId);
  const profileQuery = useDietitian(useCurrentUser().id);
  const mutation = useBookFollowUp(params.recordId);
  // A retry reuses the id, so that a lost response cannot lead to a second appointment.
  const [appointmentId] = useState(() => generateUuid());
  const [chosenMode, setChosenMode] = useState(params.mode);
  const offer = profileQuery.data && selectOfferedMode(profileQuery.data, chosenMode);

  const { start, selectStart, submit, isSubmitting, errorMessage } = useSlotSubmission(async (slotStart) => {
    if (!offer) {
      return;
    }
    try {
      await mutation.mutateAsync({ id: appointmentId, start: slotStart, mode: offer.mode });
      showMessage(t('appointments.results.follow_up'));
    } catch (error) {
      // `id_conflict` means that an earlier attempt, with other values, was booked but its response was lost.
      if (!hasErrorCode(error, 'id_conflict')) {
        throw error;
      }
      showMessage(t('records.appointments.alreadyBooked'));
    }
    if (navigation.isFocused()) {
      navigation.replace('AppointmentDetail', { appointmentId });
    }
  });

  const footer = offer && recordQuery.data && (
    <SlotFooter start={start} price={offer.price} errorMessage={errorMessage}>
      <Button
        label={t('appointments.followUp.submit')}
        isLoading={isSubmitting}
        isDisabled={start === null}
        requiresNetwork
        onPress={submit}
      />
    </SlotFooter>
  );

  const form = (
    <QueryView query={profileQuery} skeleton={<SlotPickerSkeleton />}>
      {(profile) =>
        offer ? (
          <>
            <ModePicker dietitian={profile} value={offer.mode} onChange={setChosenMode} />
            <SlotPicker dietitianId={profile.id} value={start} onChange={selectStart} />
          </>
        ) : (
          <EmptyState
            icon="tag-outline"
            title={t('appointments.followUp.noModes')}
            action={{
              label: t('appointments.followUp.editProfile'),
              onPress: () => navigation.navigate('ProfileEdit'),
            }}
          />
        )
      }
    </QueryView>
  );

  return (
    <Screen title={t('appointments.followUp.title')} footer={footer}>
      <QueryView query={recordQuery} skeleton={<SkeletonRows count={1} />}>
        {({ client }) => (
          <>
            <ListRow
              leading={<Avatar name={client.fullName} photoUrl={client.photoUrl} />}
              title={client.fullName}
              subtitle={t('appointments.followUp.hint')}
            />
            {form}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
