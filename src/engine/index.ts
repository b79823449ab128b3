export * from './input';
export * from './itemIds';
