/**
 * `FlatList` updates its render window from a 50 ms timer, which can fire between two `act`
 * calls. This drops React's warning about that one update, and forwards every other error.
 */
const LIST_TIMER_FRAME = /Timeout\._updateCellsToRender/;

const logError = console.error;

console.error = (message: unknown, ...parameters: unknown[]): void => {
  const isActWarning = String(message).includes('not wrapped in act');
  if (isActWarning && LIST_TIMER_FRAME.test(new Error().stack ?? '')) return;
  logError(message, ...parameters);
};
