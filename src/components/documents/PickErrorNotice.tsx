import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { PickErrorCode } from '../../services/documentFiles/documentFiles';
import { ActionButton } from '../layouts/ActionButton';
import { Notice } from '../layouts/Notice';

interface PickErrorNoticeProps {
  code: PickErrorCode;
}

/** It stands above the other sources, which are the next step. */
export function PickErrorNotice({ code }: PickErrorNoticeProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  return (
    <Notice tone="warning" title={t(`failures.${code}.title`)} text={t(`failures.${code}.text`)}>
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
