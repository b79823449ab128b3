import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ADOPTABLE_FIELDS, type AdoptedAmounts } from '../../documents';
import { formatMoney, getItemLabel } from '../../explanation';
import { useLanguage } from '../../hooks/useLanguage';
import { ActionButton } from '../layouts/ActionButton';
import { Notice } from '../layouts/Notice';

interface RecalculationOfferProps {
  amounts: AdoptedAmounts;
  onRecalculate: () => void;
}

/** Renders nothing when `amounts` is empty. */
export function RecalculationOffer({
  amounts,
  onRecalculate,
}: RecalculationOfferProps): ReactElement | null {
  const { t } = useTranslation('documentCheck');
  const language = useLanguage();
  const amountTexts = ADOPTABLE_FIELDS.flatMap((field) => {
    const amount = amounts[field];
    return amount ? `${getItemLabel(field, language)}: ${formatMoney(amount)}` : [];
  });
  if (amountTexts.length === 0) return null;
  return (
    <Notice
      tone="info"
      icon="calculator-variant-outline"
      title={t('comparison.recalculateTitle')}
      text={amountTexts.join('\n')}
    >
      <ActionButton label={t('comparison.recalculate')} onPress={onRecalculate} />
    </Notice>
  );
}
