export { useIsOffline } from '../offline/connectivity';
export { useBottomInset } from './useBottomInset';
export { useDebouncedValue } from './useDebouncedValue';
export { useForm, type Form } from './useForm';
export { useIsNarrowWindow } from './useIsNarrowWindow';
export { useRefetchOnFocus } from './useRefetchOnFocus';
export { useConfirmDiscard, useUnsavedChangesGuard } from './useUnsavedChangesGuard';
