import type { ReactElement } from 'react';

import type { Calculation } from '../../explanation';
import { CheckDocumentButton } from '../documents/CheckDocumentButton';
import { SaveButton } from '../history/SaveButton';
import { ActionBar } from '../layouts/ActionBar';
import { ButtonRow } from '../layouts/ButtonRow';
import { ReportButton } from '../report/ReportButton';

export function ResultActions({ calculation }: { calculation: Calculation }): ReactElement {
  return (
    <ActionBar>
      <CheckDocumentButton calculation={calculation} />
      <ButtonRow>
        <SaveButton calculation={calculation} />
        <ReportButton calculation={calculation} />
      </ButtonRow>
    </ActionBar>
  );
}
