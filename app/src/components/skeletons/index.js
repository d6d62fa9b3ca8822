export * from './layouts';
export * from './parts';
