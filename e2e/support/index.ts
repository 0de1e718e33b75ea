export { expect } from '@playwright/test';
export * from './app';
export * from './files';
export * from './lists';
export * from './screenshots';
export * from './table';
export * from './test';
export * from './touch';
export * from './viewports';
