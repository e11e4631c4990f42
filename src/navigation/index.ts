export { navigationRef } from './navigationRef';
export type { RootStackParamList, ScreenProps, TabParamList, TabScreenProps } from './types';
