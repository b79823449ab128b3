import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { isTerminationCalculation } from '../../documents';
import type { Calculation } from '../../explanation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProGate } from '../../hooks/useProGate';
import { ActionButton } from '../layouts/ActionButton';

/** The window width that the full label needs for one line, at the default text size. */
const FULL_LABEL_MIN_WIDTH = 340;

/** Renders nothing unless `calculation` is a termination. */
export function CheckDocumentButton({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement | null {
  const { t } = useTranslation('documentCheck');
  const { width, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const runIfPro = useProGate();
  if (!isTerminationCalculation(calculation)) return null;
  return (
    <ActionButton
      icon="text-box-search-outline"
      label={t(width / fontScale < FULL_LABEL_MIN_WIDTH ? 'title' : 'checkButton')}
      onPress={() => runIfPro(() => navigation.navigate('DocumentSource', { calculation }))}
    />
  );
}
