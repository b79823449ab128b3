import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentCheckLayout } from '../components/documents/DocumentCheckLayout';
import { ReadingProgress } from '../components/documents/ReadingProgress';
import { StepHeading } from '../components/documents/StepHeading';
import { StepIndicator } from '../components/documents/StepIndicator';
import { ActionButton } from '../components/layouts/ActionButton';
import { ScrollContent } from '../components/layouts/ScrollContent';
import type { ScreenProps } from '../constants/routes';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useDocumentReading } from '../hooks/useDocumentReading';

export function DocumentReadingScreen({ route }: ScreenProps<'DocumentReading'>): ReactElement {
  const { t } = useTranslation(['documentCheck', 'common']);
  const navigation = useAppNavigation();
  const { calculation, file } = route.params;
  const fraction = useDocumentReading(file, (outcome) =>
    navigation.replace('DocumentReview', { calculation, ...outcome }),
  );
  return (
    <DocumentCheckLayout
      actions={
        <ActionButton
          mode="outlined"
          label={t('common:cancel')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScrollContent>
        <StepIndicator step="document" />
        <StepHeading title={t('reading.title')} hint={t('reading.hint')} />
        <ReadingProgress fraction={fraction} />
      </ScrollContent>
    </DocumentCheckLayout>
  );
}
