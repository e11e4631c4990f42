export { DietitianProfileScreen } from './DietitianProfileScreen';
export { DietitianProfileView } from './DietitianProfileView';
