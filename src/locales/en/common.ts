import type { common as portuguese } from '../pt-BR/common';
import type { Translation } from '../translation';

export const common: Translation<typeof portuguese> = {
  appName: 'Acerto Certo',
};
