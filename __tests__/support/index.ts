export * from './fakeDevice';
export * from './render';
export * from './server';
export * from './users';
export { FakeSocket } from './socket';
