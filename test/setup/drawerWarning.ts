/**
 * react-native-drawer-layout reads `InteractionManager` when it is imported. This drops React
 * Native's deprecation warning about that, and forwards every other warning.
 */
const logWarning = console.warn;

console.warn = (message: unknown, ...parameters: unknown[]): void => {
  const isDeprecation = String(message).startsWith('InteractionManager has been deprecated');
  if (isDeprecation && new Error().stack?.includes('react-native-drawer-layout')) return;
  logWarning(message, ...parameters);
};
