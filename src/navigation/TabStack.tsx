import type { ReactNode } from 'react';

import { useCurrentUser } from '../auth';
import { IsTabScreenContext } from '../hooks/useBottomInset';
import { Stack, useStackOptions } from './stack';
import { TABS } from './tabs';
import type { TabName } from './types';

const renderTabScreen = ({ children }: { children: ReactNode }) => (
  <IsTabScreenContext value>{children}</IsTabScreenContext>
);

/** A tab's own screen, and every detail screen that can open above it. A screen's code loads on its first visit. */
export function TabStack({ name }: { name: TabName }) {
  const { role } = useCurrentUser();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name={name} getComponent={TABS[name].getComponent} layout={renderTabScreen} />
      {/* Without `getId`, a notification would swap the subject of the open screen and keep that screen's state. */}
      <Stack.Screen
        name="AppointmentDetail"
        getId={({ params }) => params.appointmentId}
        getComponent={() => require('../screens/AppointmentDetailScreen').default}
      />
      <Stack.Screen name="VideoRoom" getComponent={() => require('../screens/VideoRoomScreen').default} />
      <Stack.Screen name="Inbox" getComponent={() => require('../screens/InboxScreen').default} />
      <Stack.Screen
        name="Program"
        getId={({ params }) => params.programId}
        getComponent={() => require('../screens/ProgramScreen').default}
      />
      <Stack.Screen name="PdfPreview" getComponent={() => require('../screens/PdfPreviewScreen').default} />
      <Stack.Screen name="Support" getComponent={() => require('../screens/SupportScreen').default} />
      <Stack.Screen name="NewTicket" getComponent={() => require('../screens/NewTicketScreen').default} />
      <Stack.Screen
        name="Ticket"
        getId={({ params }) => params.ticketId}
        getComponent={() => require('../screens/TicketScreen').default}
      />
      <Stack.Screen name="EditAccount" getComponent={() => require('../screens/EditAccountScreen').default} />
      <Stack.Screen name="ChangePhone" getComponent={() => require('../screens/ChangePhoneScreen').default} />
      <Stack.Screen name="DeleteAccount" getComponent={() => require('../screens/DeleteAccountScreen').default} />
      {role === 'client' && (
        <Stack.Group>
          <Stack.Screen
            name="DietitianProfile"
            getComponent={() => require('../screens/DietitianProfileScreen').default}
          />
          <Stack.Screen name="Booking" getComponent={() => require('../screens/BookingScreen').default} />
          <Stack.Screen name="Reschedule" getComponent={() => require('../screens/RescheduleScreen').default} />
        </Stack.Group>
      )}
      {role === 'dietitian' && (
        <Stack.Group>
          <Stack.Screen name="FollowUp" getComponent={() => require('../screens/FollowUpScreen').default} />
          <Stack.Screen name="Requests" getComponent={() => require('../screens/RequestsScreen').default} />
          <Stack.Screen name="ProfileEdit" getComponent={() => require('../screens/ProfileEditScreen').default} />
          <Stack.Screen name="ProfilePreview" getComponent={() => require('../screens/ProfilePreviewScreen').default} />
          <Stack.Screen name="WorkingHours" getComponent={() => require('../screens/WorkingHoursScreen').default} />
          <Stack.Screen name="Publish" getComponent={() => require('../screens/PublishScreen').default} />
          <Stack.Screen name="ClientRecord" getComponent={() => require('../screens/ClientRecordScreen').default} />
          <Stack.Screen name="NoteEditor" getComponent={() => require('../screens/NoteEditorScreen').default} />
          <Stack.Screen name="ProgramEditor" getComponent={() => require('../screens/ProgramEditorScreen').default} />
        </Stack.Group>
      )}
      <Stack.Screen name="LegalDocument" getComponent={() => require('../screens/LegalDocumentScreen').default} />
    </Stack.Navigator>
  );
}
