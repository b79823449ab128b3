export { common } from './common';
export { more } from './more';
