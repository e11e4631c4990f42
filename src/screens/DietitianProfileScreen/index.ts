export { DietitianProfileScreen as default } from './DietitianProfileScreen';
export { DietitianProfileView } from './DietitianProfileView';
