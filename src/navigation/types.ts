import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { LocalFile } from '../device/types';

type Mode = 'online' | 'in_person';
type OnboardingParams = { isOnboarding?: boolean } | undefined;

export type TabParamList = {
  Search: undefined;
  Appointments: undefined;
  Programs: undefined;
  Dashboard: undefined;
  Calendar: undefined;
  Clients: undefined;
  Finance: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Code: { phone: string; resendAt: number };
  SignUp: { signUpToken: string };
  LegalDocument: { document: 'terms' | 'privacy_notice' | 'disclaimer' };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AppointmentDetail: { appointmentId: string; justBooked?: boolean };
  VideoRoom: { appointmentId: string };
  Inbox: undefined;
  Program: { programId: string };
  PdfPreview: { file: LocalFile; title: string };
  Support: undefined;
  NewTicket: { appointmentId?: string } | undefined;
  Ticket: { ticketId: string };
  EditAccount: undefined;
  ChangePhone: undefined;
  DeleteAccount: undefined;

  DietitianProfile: { dietitianId: string; mode?: Mode };
  Booking: { dietitianId: string; start?: string; mode?: Mode };
  Reschedule: { appointmentId: string };

  FollowUp: { recordId: string; mode?: Mode };
  Requests: undefined;
  ProfileEdit: OnboardingParams;
  ProfilePreview: undefined;
  WorkingHours: OnboardingParams;
  Publish: OnboardingParams;
  ClientRecord: { recordId: string };
  NoteEditor: { recordId: string; noteId?: string };
  ProgramEditor: { recordId: string; programId?: string; sourceProgramId?: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
