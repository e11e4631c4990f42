export * from './DayCell';
export * from './DayStrip';
export * from './ProgramBadges';
export * from './ProgramHeading';
export * from './ProgramSkeleton';
