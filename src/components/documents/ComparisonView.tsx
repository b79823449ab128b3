import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comparison } from '../../documents';
import { formatMoney } from '../../explanation';
import { AppText } from '../layouts/AppText';
import { Disclaimer } from '../layouts/Disclaimer';
import { Notice } from '../layouts/Notice';
import { SectionTitle } from '../layouts/SectionTitle';
import { SummaryCard } from '../layouts/SummaryCard';
import { ComparisonCard } from './ComparisonCard';

interface ComparisonViewProps {
  comparison: Comparison;
  onToggleAcknowledged?: (lineId: string) => void;
  /** Shown between the headline and the rows. */
  children?: ReactNode;
}

export function ComparisonView({
  comparison,
  onToggleAcknowledged,
  children,
}: ComparisonViewProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { headline, warnings, lines, fgtsFine } = comparison;
  const matches = lines.filter(({ status }) => status === 'match');
  const problems = lines.filter(({ status }) => status !== 'match');
  return (
    <>
      <SummaryCard overline={headline.title} headline={headline.amountText}>
        <AppText color="onHeader">{headline.caption}</AppText>
      </SummaryCard>
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" text={warning} />
      ))}
      {children}
      {problems.map((line) => (
        <ComparisonCard key={line.id} line={line} onToggleAcknowledged={onToggleAcknowledged} />
      ))}
      {fgtsFine && (
        <Notice
          tone="info"
          icon="bank-outline"
          title={`${fgtsFine.label}: ${formatMoney(fgtsFine.amount)}`}
          text={fgtsFine.note}
        />
      )}
      {matches.length > 0 && (
        <SectionTitle>{t('comparison.matches', { count: matches.length })}</SectionTitle>
      )}
      {matches.map((line) => (
        <ComparisonCard key={line.id} line={line} />
      ))}
      <Disclaimer />
    </>
  );
}
