import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTerminationCalculation } from '../../documents';
import type { Calculation } from '../../explanation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProGate } from '../../hooks/useProGate';
import { ActionButton } from '../layouts/ActionButton';

/** Renders nothing unless `calculation` is a termination. */
export function CheckDocumentButton({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement | null {
  const { t } = useTranslation('documentCheck');
  const navigation = useAppNavigation();
  const runIfPro = useProGate();
  if (!isTerminationCalculation(calculation)) return null;
  return (
    <ActionButton
      icon="text-box-search-outline"
      label={t('checkButton')}
      onPress={() => runIfPro(() => navigation.navigate('DocumentSource', { calculation }))}
    />
  );
}
