import type { StackScreenProps } from '@react-navigation/stack';

import type { LocalFile } from '../device/types';

type Mode = 'online' | 'in_person';
type OnboardingParams = { isOnboarding?: boolean } | undefined;

export type TabName =
  'Search' | 'Appointments' | 'Programs' | 'Dashboard' | 'Calendar' | 'Clients' | 'Finance' | 'Account';

/** Each tab holds a stack, whose first screen has the tab's name. */
export type TabParamList = Record<`${TabName}Tab`, undefined>;

export type StackParamList = Record<TabName, undefined> & {
  Welcome: undefined;
  Code: { phone: string; resendAt: number };
  SignUp: { signUpToken: string };
  LegalDocument: { document: 'terms' | 'privacy_notice' | 'disclaimer' };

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

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList, TabParamList {}
  }
}
