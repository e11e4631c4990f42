import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useNow } from '../../api';
import { useAppointment } from '../../api/appointments';
import { useCurrentUser } from '../../auth';
import { QueryView, Screen, Skeleton } from '../../components';
import { CancelSheet, DietitianButtons } from '../../components/appointments';
import type { ScreenProps, StackParamList } from '../../navigation';
import { hasActionWindow } from '../../utils/appointments';
import { AppointmentFacts } from './AppointmentFacts';
import { AppointmentHero } from './AppointmentHero';
import { ClientChangeCard } from './ClientChangeCard';
import { DetailFooter, listFooterActions } from './DetailFooter';
import { OtherPartyCard } from './OtherPartyCard';
import { RateSheet } from './RateSheet';
import { RequestSentBanner } from './RequestSentBanner';
import { ReviewCard } from './ReviewCard';

const SKELETON_HEIGHTS = [168, 78, 180];

function AppointmentDetail({ appointmentId, justBooked }: StackParamList['AppointmentDetail']) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const query = useAppointment(appointmentId);
  const now = useNow(1000);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'rate' | null>(null);
  const openCancelSheet = () => setOpenSheet('cancel');
  const openRateSheet = () => setOpenSheet('rate');
  const closeSheet = () => setOpenSheet(null);

  const shownAppointment = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const footer = shownAppointment && listFooterActions(shownAppointment, now).length > 0 && (
    <DetailFooter appointment={shownAppointment} now={now} onRate={openRateSheet} />
  );

  return (
    <Screen title={t('appointments.detail.title')} onRefresh={query.refetch} footer={footer}>
      <QueryView
        query={query}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} />
        ))}
      >
        {(appointment) => (
          <>
            {justBooked && appointment.status === 'pending' && <RequestSentBanner />}
            <AppointmentHero appointment={appointment} now={now} />
            <OtherPartyCard appointment={appointment} />
            <AppointmentFacts appointment={appointment} now={now} />
            <ReviewCard appointment={appointment} now={now} onEdit={openRateSheet} />
            {role === 'client' ? (
              <ClientChangeCard appointment={appointment} now={now} onCancel={openCancelSheet} />
            ) : (
              <DietitianButtons appointment={appointment} now={now} onCancel={openCancelSheet} />
            )}
            {openSheet === 'cancel' && hasActionWindow(appointment, 'cancel') && (
              <CancelSheet appointment={appointment} onDismiss={closeSheet} />
            )}
            {openSheet === 'rate' && <RateSheet appointment={appointment} onDismiss={closeSheet} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function AppointmentDetailScreen({ route: { params } }: ScreenProps<'AppointmentDetail'>) {
  // A notification can point the open screen at another appointment, to which an open sheet must not apply.
  return <AppointmentDetail key={params.appointmentId} {...params} />;
}
