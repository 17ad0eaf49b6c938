export * from './api';
export * from './interactions';
export * from './render';
export * from './token';
