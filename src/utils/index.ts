export * from './dates';
export * from './formatDate';
export * from './formatDuration';
export * from './numbers';
export * from './phone';
export * from './text';
