export { AppointmentActionsSheet } from './AppointmentActionsSheet';
export { AppointmentProgress } from './AppointmentProgress';
export { AppointmentRow } from './AppointmentRow';
export { CancelSheet } from './CancelSheet';
export { DietitianButtons } from './DietitianButtons';
export { SlotFooter } from './SlotFooter';
export { listStatusActions, StatusButtons } from './StatusButtons';
export { useSlotSubmission } from './useSlotSubmission';
