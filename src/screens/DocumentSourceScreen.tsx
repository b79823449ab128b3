import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentCheckLayout } from '../components/documents/DocumentCheckLayout';
import { PhotoTips } from '../components/documents/PhotoTips';
import { PickErrorNotice } from '../components/documents/PickErrorNotice';
import { StepHeading } from '../components/documents/StepHeading';
import { StepIndicator } from '../components/documents/StepIndicator';
import { Notice } from '../components/layouts/Notice';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { ListRow } from '../components/lists/ListRow';
import { RowList } from '../components/lists/RowList';
import type { ScreenProps } from '../constants/routes';
import { useDocumentSources } from '../hooks/useDocumentSources';

const SOURCES = [
  { action: 'takePhoto', icon: 'camera-outline' },
  { action: 'choosePdf', icon: 'file-pdf-box' },
  { action: 'choosePhoto', icon: 'image-outline' },
  { action: 'typeValues', icon: 'keyboard-outline' },
] as const;

export function DocumentSourceScreen({ route }: ScreenProps<'DocumentSource'>): ReactElement {
  const { t } = useTranslation('documentCheck');
  const sources = useDocumentSources(route.params.calculation);
  return (
    <DocumentCheckLayout>
      <ScrollContent>
        <StepIndicator step="document" />
        <StepHeading title={t('source.title')} hint={t('source.hint')} />
        {sources.errorCode && <PickErrorNotice code={sources.errorCode} />}
        <RowList>
          {SOURCES.map(({ action, icon }) => (
            <ListRow
              key={action}
              icon={icon}
              title={t(`source.${action}.title`)}
              description={t(`source.${action}.description`)}
              onPress={sources[action]}
            />
          ))}
        </RowList>
        <PhotoTips />
        <Notice tone="info" icon="shield-lock-outline" text={t('source.privacy')} />
      </ScrollContent>
    </DocumentCheckLayout>
  );
}
