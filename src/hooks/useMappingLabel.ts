import { useTranslation } from 'react-i18next';

import type { LineMapping } from '../documents';
import { getItemLabel } from '../explanation';
import { useLanguage } from './useLanguage';

export function useMappingLabel(): (mapping: LineMapping) => string {
  const { t } = useTranslation('documentCheck');
  const language = useLanguage();
  return ({ mappedItemId, section }) =>
    mappedItemId === null ? t(`unmapped.${section}`) : getItemLabel(mappedItemId, language);
}
