import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../auth';
import { layout } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

/** Detail screens are siblings of the tabs, so they cover the tab bar. Each screen's code loads on its first visit. */
export function RootNavigator() {
  const role = useSession().session?.user.role;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill, animation }}>
      {role ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="AppointmentDetail"
            getComponent={() => require('../screens/AppointmentDetailScreen').default}
          />
          <Stack.Screen name="VideoRoom" getComponent={() => require('../screens/VideoRoomScreen').default} />
          <Stack.Screen name="Inbox" getComponent={() => require('../screens/InboxScreen').default} />
          <Stack.Screen name="Program" getComponent={() => require('../screens/ProgramScreen').default} />
          <Stack.Screen name="PdfPreview" getComponent={() => require('../screens/PdfPreviewScreen').default} />
          <Stack.Screen name="Support" getComponent={() => require('../screens/SupportScreen').default} />
          <Stack.Screen name="NewTicket" getComponent={() => require('../screens/NewTicketScreen').default} />
          <Stack.Screen name="Ticket" getComponent={() => require('../screens/TicketScreen').default} />
          <Stack.Screen name="EditAccount" getComponent={() => require('../screens/EditAccountScreen').default} />
          <Stack.Screen name="ChangePhone" getComponent={() => require('../screens/ChangePhoneScreen').default} />
          <Stack.Screen name="DeleteAccount" getComponent={() => require('../screens/DeleteAccountScreen').default} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" getComponent={() => require('../screens/WelcomeScreen').default} />
          <Stack.Screen name="Code" getComponent={() => require('../screens/CodeScreen').default} />
          <Stack.Screen name="SignUp" getComponent={() => require('../screens/SignUpScreen').default} />
        </Stack.Group>
      )}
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
