import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StackedBar } from '../components/charts/StackedBar';
import { SavedCheckList } from '../components/documents/SavedCheckList';
import { StoredEntryCard } from '../components/history/StoredEntryCard';
import { DeferredContent } from '../components/layouts/DeferredContent';
import { Disclaimer } from '../components/layouts/Disclaimer';
import { FlatCard } from '../components/layouts/FlatCard';
import { Notice } from '../components/layouts/Notice';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { AppBar } from '../components/navigation/AppBar';
import { countVisibleRows } from '../components/result/countVisibleRows';
import { InputSummary } from '../components/result/InputSummary';
import { ResultActions } from '../components/result/ResultActions';
import { ResultItemSections } from '../components/result/ResultItemSections';
import { ResultSummary } from '../components/result/ResultSummary';
import { TerminationAdvice } from '../components/result/TerminationAdvice';
import type { ScreenProps } from '../constants/routes';
import { isTerminationCalculation } from '../documents';
import { useEditCalculation } from '../hooks/useEditCalculation';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { calculation, isStored } = route.params;
  const { input, result } = calculation;
  const { t } = useTranslation('result');
  const editCalculation = useEditCalculation(input);
  const visibleRowCount = countVisibleRows(result, useWindowDimensions().height);
  return (
    <ScreenLayout
      appBar={
        <AppBar
          title={t(`${input.type}.title`)}
          actions={[{ icon: 'pencil-outline', label: t('edit'), onPress: editCalculation }]}
        />
      }
      footer={<ResultActions calculation={calculation} />}
    >
      <ScrollContent>
        {isStored && <StoredEntryCard calculation={calculation} />}
        {isStored && <SavedCheckList calculation={calculation} />}
        <ResultSummary input={input} result={result} />
        {result.warnings.map((warning) => (
          <Notice key={warning} tone="warning" text={warning} />
        ))}
        {result.distribution && (
          <FlatCard isPadded>
            <StackedBar {...result.distribution} />
          </FlatCard>
        )}
        <ResultItemSections
          type={input.type}
          items={result.items}
          initialRowCount={visibleRowCount}
        />
        <DeferredContent isUrgent={result.items.length < visibleRowCount}>
          {result.notes.length > 0 && <Notice tone="info" text={result.notes.join('\n\n')} />}
          {isTerminationCalculation(calculation) && <TerminationAdvice calculation={calculation} />}
          <InputSummary inputs={result.inputSummary} />
          <Disclaimer tableVersion={result.tableVersion} />
        </DeferredContent>
      </ScrollContent>
    </ScreenLayout>
  );
}
