export { common } from './common';
export { more } from './more';
export { pro } from './pro';
