export * from './dates';
export * from './formatDate';
export * from './formatDuration';
export * from './numbers';
export * from './people';
export * from './phone';
export * from './text';
export * from './textSchema';
