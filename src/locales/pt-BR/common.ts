export const common = {
  appName: 'Acerto Certo',
} as const;
