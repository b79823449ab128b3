import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checkTotals, type ParsedDocument } from '../../documents';
import { formatMoney } from '../../explanation';
import { ActionButton } from '../layouts/ActionButton';
import { Notice } from '../layouts/Notice';

interface TotalsNoticeProps {
  document: ParsedDocument;
  /** Present when the document was photographed. */
  onRetake?: () => void;
  onDiscardTotals: () => void;
}

/** Says whether the document's own totals confirm the lines. */
export function TotalsNotice({
  document,
  onRetake,
  onDiscardTotals,
}: TotalsNoticeProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { lines, totals } = document;
  const { status, mismatches } = checkTotals(lines, totals);
  if (status === 'confirmed') {
    const text = totals.net
      ? t('totals.confirmedNet', { net: formatMoney(totals.net) })
      : t('totals.confirmed');
    return <Notice tone="success" text={text} />;
  }
  const retakeButton = onRetake && <ActionButton label={t('review.retake')} onPress={onRetake} />;
  const [mismatch] = mismatches;
  if (!mismatch) {
    return (
      <Notice tone="info" text={t('totals.unverified')}>
        {retakeButton}
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('totals.mismatchTitle')}
      text={t(`totals.mismatch.${mismatch.total}`, {
        summed: formatMoney(mismatch.summedAmount),
        stated: formatMoney(mismatch.statedAmount),
      })}
    >
      {retakeButton}
      <ActionButton mode="outlined" label={t('totals.discard')} onPress={onDiscardTotals} />
    </Notice>
  );
}
