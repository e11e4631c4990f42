import type { Schema } from '../api';
import type { Appointment, AppointmentAction } from '../api/appointments';
import { i18n } from '../i18n';
import { formatLongDay, formatTime } from './formatDate';
import { formatDietitianName, formatPersonName } from './people';

/** Whether the status permits `action` at some time, which need not be now. */
export function hasActionWindow({ actionWindows }: Appointment, action: AppointmentAction): boolean {
  return actionWindows.some((actionWindow) => actionWindow.action === action);
}

export function isActionAllowed({ actionWindows }: Appointment, action: AppointmentAction, now: Date): boolean {
  return actionWindows.some(
    (actionWindow) =>
      actionWindow.action === action &&
      (actionWindow.opensAt === null || new Date(actionWindow.opensAt) <= now) &&
      (actionWindow.closesAt === null || now <= new Date(actionWindow.closesAt)),
  );
}

export function isCallAvailable({ joinClosesAt }: Appointment, now: Date): boolean {
  return joinClosesAt !== null && now < new Date(joinClosesAt);
}

export function getOtherParty(appointment: Appointment, role: Schema<'Role'>): Schema<'PersonRead'> {
  return role === 'client' ? appointment.dietitian : appointment.client;
}

export function formatOtherPartyName(appointment: Appointment, role: Schema<'Role'>): string {
  return role === 'client' ? formatDietitianName(appointment.dietitian) : formatPersonName(appointment.client);
}

/** What a screen reader announces for a card of `appointment`. */
export function formatAppointmentLabel(appointment: Appointment, role: Schema<'Role'>, now: Date): string {
  return [
    formatOtherPartyName(appointment, role),
    formatLongDay(appointment.start, now),
    formatTime(appointment.start),
    i18n.t(`common.mode.${appointment.mode}`),
    i18n.t(`common.status.${appointment.status}`),
  ].join(', ');
}
