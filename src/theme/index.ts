export * from './layout';
export * from './libraryThemes';
export * from './tokens';
