export * from './client';
export * from './overHttp';
