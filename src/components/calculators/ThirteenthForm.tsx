import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldGroup } from '../forms/FieldGroup';
import { MoneyField } from '../forms/MoneyField';
import { ReferenceDateGroup } from '../forms/ReferenceDateGroup';
import { TextField } from '../forms/TextField';
import { PayGroup } from './PayGroup';

export function ThirteenthForm(): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <>
      <PayGroup />
      <FieldGroup legend={t('groups.thisYear')}>
        <TextField name="monthsWorked" hint={t('hints.monthsWorked')} />
        <MoneyField
          name="firstInstallmentPaid"
          hint={t('hints.firstInstallmentPaid')}
          help={t('help.thirteenthAdvance')}
        />
      </FieldGroup>
      <ReferenceDateGroup type="thirteenth" />
    </>
  );
}
