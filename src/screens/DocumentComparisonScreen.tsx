import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonActions } from '../components/documents/ComparisonActions';
import { ComparisonView } from '../components/documents/ComparisonView';
import { DocumentCheckLayout } from '../components/documents/DocumentCheckLayout';
import { RecalculationOffer } from '../components/documents/RecalculationOffer';
import { StepIndicator } from '../components/documents/StepIndicator';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { ListRow } from '../components/lists/ListRow';
import { RowList } from '../components/lists/RowList';
import type { ScreenProps } from '../constants/routes';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDocumentCheck } from '../hooks/useDocumentCheck';
import { useEditCalculation } from '../hooks/useEditCalculation';

export function DocumentComparisonScreen({
  route,
}: ScreenProps<'DocumentComparison'>): ReactElement {
  const { t } = useTranslation('documentCheck');
  const navigation = useAppNavigation();
  const { calculation, check, adoptableAmounts, toggleAcknowledged, recalculate } =
    useDocumentCheck(route.params.calculation, route.params.reading);
  const editCalculation = useEditCalculation(calculation.input, route.params.reading);
  return (
    <DocumentCheckLayout
      actions={<ComparisonActions calculation={calculation} check={check} />}
      onEdit={editCalculation}
    >
      <ScrollContent>
        <StepIndicator step="compare" />
        <ComparisonView comparison={check} onToggleAcknowledged={toggleAcknowledged}>
          <RecalculationOffer amounts={adoptableAmounts} onRecalculate={recalculate} />
        </ComparisonView>
        <RowList>
          <ListRow
            icon="calculator-variant-outline"
            title={t('comparison.openCalculation')}
            description={t('comparison.openCalculationHint')}
            onPress={() => navigation.navigate('Result', { calculation })}
          />
        </RowList>
      </ScrollContent>
    </DocumentCheckLayout>
  );
}
