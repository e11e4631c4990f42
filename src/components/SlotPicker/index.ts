export { ModePicker } from './ModePicker';
export { SlotGrid } from './SlotGrid';
export { SlotPicker, SlotPickerSkeleton } from './SlotPicker';
export { SlotSummary } from './SlotSummary';
