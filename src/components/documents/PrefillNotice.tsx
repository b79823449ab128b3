import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContractFields } from '../../documents';
import { Notice } from '../layouts/Notice';

interface PrefillNoticeProps {
  contract: ContractFields;
  /** True when the form holds the user's earlier inputs instead of the document's. */
  isEditing?: boolean;
}

/** Heads the termination form that leads to a comparison. */
export function PrefillNotice({ contract, isEditing }: PrefillNoticeProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const isPrefilled = !isEditing && Object.keys(contract).length > 0;
  // The form always shows a reason, so the user must know when it is only the default.
  const key = contract.reason ? 'complete' : 'withoutReason';
  return (
    <Notice
      tone="info"
      icon="text-box-search-outline"
      text={t(`prefill.${isPrefilled ? key : 'empty'}`)}
    />
  );
}
