export * from './ConflictsSheet';
export * from './OnboardingProgress';
export * from './Toggle';
