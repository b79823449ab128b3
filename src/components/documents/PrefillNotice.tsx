import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContractFields } from '../../documents';
import { Notice } from '../layouts/Notice';

/** Heads the termination form of a check that started from the document. */
export function PrefillNotice({ contract }: { contract: ContractFields }): ReactElement {
  const { t } = useTranslation('documentCheck');
  const isPrefilled = Object.keys(contract).length > 0;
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
