import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountField } from '../forms/CountField';
import { FieldGroup } from '../forms/FieldGroup';
import { MoneyField } from '../forms/MoneyField';

/** The pay that vacation and the 13th salary are based on. */
export function PayGroup(): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <FieldGroup legend={t('groups.salaryAndFamily')}>
      <MoneyField name="monthlySalary" help={t('help.salaryWithExtraPay')} />
      <MoneyField name="averageExtras" hint={t('optional')} help={t('help.averageExtras')} />
      <CountField name="dependents" hint={t('hints.dependents')} />
    </FieldGroup>
  );
}
