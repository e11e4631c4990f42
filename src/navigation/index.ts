export { navigationRef } from './navigationRef';
export type { ScreenProps, StackParamList } from './types';
export { useOpenTab } from './useOpenTab';
