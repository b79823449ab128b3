import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackedBar } from '../components/charts/StackedBar';
import { CheckDocumentButton } from '../components/documents/CheckDocumentButton';
import { SavedCheckList } from '../components/documents/SavedCheckList';
import { SaveButton } from '../components/history/SaveButton';
import { StoredEntryCard } from '../components/history/StoredEntryCard';
import { ActionBar } from '../components/layouts/ActionBar';
import { AppText } from '../components/layouts/AppText';
import { FlatCard } from '../components/layouts/FlatCard';
import { Notice } from '../components/layouts/Notice';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { WrappingRow } from '../components/layouts/WrappingRow';
import { AppBar } from '../components/navigation/AppBar';
import { ReportButton } from '../components/report/ReportButton';
import { UpcomingGains } from '../components/planning/UpcomingGains';
import { WaysToLeaveRow } from '../components/planning/WaysToLeaveRow';
import { InputSummary } from '../components/result/InputSummary';
import { NextStepsTimeline } from '../components/result/NextStepsTimeline';
import { ResultItemSections } from '../components/result/ResultItemSections';
import { ResultSummary } from '../components/result/ResultSummary';
import { UnemploymentButton } from '../components/result/UnemploymentButton';
import type { ScreenProps } from '../constants/routes';
import { formatTableVersion } from '../explanation';
import { useEditCalculation } from '../hooks/useEditCalculation';
import { useLanguage } from '../hooks/useLanguage';

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { calculation, isStored } = route.params;
  const { input, result } = calculation;
  const { t } = useTranslation(['result', 'common']);
  const language = useLanguage();
  const editCalculation = useEditCalculation(input);
  return (
    <ScreenLayout
      appBar={
        <AppBar
          title={t(`${input.type}.title`)}
          actions={[{ icon: 'pencil-outline', label: t('edit'), onPress: editCalculation }]}
        />
      }
      footer={
        <ActionBar>
          <CheckDocumentButton calculation={calculation} />
          <WrappingRow minChildWidth={132}>
            <SaveButton calculation={calculation} />
            <ReportButton calculation={calculation} />
          </WrappingRow>
        </ActionBar>
      }
    >
      <ScrollContent>
        {isStored && <StoredEntryCard calculation={calculation} />}
        {isStored && <SavedCheckList calculation={calculation} />}
        <ResultSummary type={input.type} result={result} />
        {result.warnings.map((warning) => (
          <Notice key={warning} tone="warning" text={warning} />
        ))}
        {result.distribution && (
          <FlatCard isPadded>
            <StackedBar {...result.distribution} />
          </FlatCard>
        )}
        <ResultItemSections type={input.type} items={result.items} />
        {result.notes.length > 0 && <Notice tone="info" text={result.notes.join('\n\n')} />}
        {input.type === 'termination' && (
          <>
            <WaysToLeaveRow input={input} warnings={result.warnings} />
            <UpcomingGains input={input} />
          </>
        )}
        {result.nextSteps.length > 0 && (
          <NextStepsTimeline
            steps={result.nextSteps}
            unemploymentAction={<UnemploymentButton calculation={calculation} />}
          />
        )}
        <InputSummary inputs={result.inputSummary} />
        <AppText variant="bodySmall" color="secondaryText">
          {t('common:disclaimer')} {formatTableVersion(result.tableVersion, language)}.
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}
