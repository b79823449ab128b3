import type { ReactElement } from 'react';

import { ComparisonView } from '../components/documents/ComparisonView';
import { DocumentCheckLayout } from '../components/documents/DocumentCheckLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { ReportButton } from '../components/report/ReportButton';
import type { ScreenProps } from '../constants/routes';

/** A check as it was saved. Nothing is compared again. */
export function SavedComparisonScreen({ route }: ScreenProps<'SavedComparison'>): ReactElement {
  const { calculation, check } = route.params;
  return (
    <DocumentCheckLayout
      actions={<ReportButton mode="contained" calculation={calculation} comparison={check} />}
    >
      <ScrollContent>
        <ComparisonView comparison={check} />
      </ScrollContent>
    </DocumentCheckLayout>
  );
}
