import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import type { PickErrorCode } from '../../services/documentFiles/documentFiles';
import { ActionButton } from '../layouts/ActionButton';
import { Notice } from '../layouts/Notice';

interface PickErrorNoticeProps {
  code: PickErrorCode;
}

/** It stands above the other sources, which are the next step. */
export function PickErrorNotice({ code }: PickErrorNoticeProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const title = t(`failures.${code}.title`);
  useVoiceOverAnnouncement(title);
  return (
    <Notice tone="warning" title={title} text={t(`failures.${code}.text`)}>
      {code === 'cameraBlocked' && (
        <ActionButton
          mode="outlined"
          label={t('source.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Notice>
  );
}
