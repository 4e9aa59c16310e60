export * from './backupCalls';
export * from './backupFile';
export * from './json';
export * from './limits';
export * from './settings';
export * from './types';
