import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../components/documents/DiscardGuard';
import { DocumentCheckLayout } from '../components/documents/DocumentCheckLayout';
import { EmptyTable } from '../components/documents/EmptyTable';
import { LineTable } from '../components/documents/LineTable';
import { ReadFailureNotice } from '../components/documents/ReadFailureNotice';
import { ReviewActions } from '../components/documents/ReviewActions';
import { StepHeading } from '../components/documents/StepHeading';
import { StepIndicator } from '../components/documents/StepIndicator';
import { TotalsNotice } from '../components/documents/TotalsNotice';
import { ScrollContent } from '../components/layouts/ScrollContent';
import type { ScreenProps } from '../constants/routes';
import {
  createContractPrefill,
  listExpectedMappings,
  type LineMapping,
  type ParsedDocument,
} from '../documents';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useEditableDocument } from '../hooks/useEditableDocument';

export function DocumentReviewScreen({ route }: ScreenProps<'DocumentReview'>): ReactElement {
  const { t } = useTranslation('documentCheck');
  const navigation = useAppNavigation();
  const { calculation, source, failure } = route.params;
  const editor = useEditableDocument(route.params.document);
  const [shouldFocusNewLine, setShouldFocusNewLine] = useState(false);
  const { document } = editor;
  // The totals notice waits while a value is typed: a change in its height would move the input.
  const [documentAtFocus, setDocumentAtFocus] = useState<ParsedDocument | null>(null);
  const mode = source === 'manual' ? 'manual' : 'read';
  const chooseAgain = (): void => navigation.goBack();

  function addLines(mappings: LineMapping[]): void {
    setShouldFocusNewLine(mappings.length === 1);
    editor.addLines(mappings);
  }

  function submitReading(): void {
    const reading = { source, document };
    if (calculation) {
      navigation.navigate('DocumentComparison', { calculation, reading });
    } else {
      const prefill = createContractPrefill(document.contract);
      navigation.navigate('Calculator', { type: 'termination', prefill, reading });
    }
  }

  return (
    <DocumentCheckLayout
      actions={
        <ReviewActions
          editor={editor}
          submitLabel={t(calculation ? 'review.compare' : 'review.continue')}
          onAddLine={(mapping) => addLines([mapping])}
          onSubmit={submitReading}
        />
      }
    >
      <ScrollContent hasInputs>
        <StepIndicator step="review" />
        {failure && <ReadFailureNotice failure={failure} onChooseAgain={chooseAgain} />}
        <StepHeading title={t(`review.${mode}.title`)} hint={t(`review.${mode}.hint`)} />
        {mode === 'read' && (
          <TotalsNotice
            document={documentAtFocus ?? document}
            onRetake={source === 'photo' ? chooseAgain : undefined}
            onDiscardTotals={editor.discardTotals}
          />
        )}
        {editor.lines.length === 0 && (
          <EmptyTable
            onListItems={
              calculation && (() => addLines(listExpectedMappings(calculation.breakdown)))
            }
          />
        )}
        <LineTable
          editor={editor}
          shouldFocusNewLine={shouldFocusNewLine}
          onChangeFocus={(isFocused) => setDocumentAtFocus(isFocused ? document : null)}
        />
      </ScrollContent>
      <DiscardGuard isEdited={editor.isEdited} />
    </DocumentCheckLayout>
  );
}
