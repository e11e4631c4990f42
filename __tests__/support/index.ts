export * from './fakeDevice';
export * from './render';
export * from './server';
export * from './users';
