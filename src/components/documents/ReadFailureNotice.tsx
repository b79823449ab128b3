import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadFailure } from '../../services/documentFiles/readPickedFile';
import { ActionButton } from '../layouts/ActionButton';
import { Notice } from '../layouts/Notice';

interface ReadFailureNoticeProps {
  failure: ReadFailure;
  onChooseAgain: () => void;
}

export function ReadFailureNotice({
  failure,
  onChooseAgain,
}: ReadFailureNoticeProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  return (
    <Notice
      tone="warning"
      title={t(`failures.${failure}.title`)}
      text={t(`failures.${failure}.text`)}
    >
      <ActionButton mode="outlined" label={t('review.otherFile')} onPress={onChooseAgain} />
    </Notice>
  );
}
