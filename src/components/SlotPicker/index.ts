export { ModePicker } from './ModePicker';
export { SlotPicker, SlotPickerSkeleton } from './SlotPicker';
export { SlotSummary } from './SlotSummary';
