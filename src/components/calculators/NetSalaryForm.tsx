import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountField } from '../forms/CountField';
import { FieldGroup } from '../forms/FieldGroup';
import { MoneyField } from '../forms/MoneyField';
import { ReferenceDateGroup } from '../forms/ReferenceDateGroup';

export function NetSalaryForm(): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <>
      <FieldGroup legend={t('groups.salaryAndFamily')}>
        <MoneyField name="grossSalary" help={t('help.grossSalary')} />
        <CountField name="dependents" hint={t('hints.dependents')} />
        <CountField name="familyAllowanceChildCount" hint={t('hints.familyAllowanceChildCount')} />
      </FieldGroup>
      <FieldGroup legend={t('groups.optionalDeductions')}>
        <MoneyField name="alimony" help={t('help.alimony')} />
        <MoneyField name="otherDeductions" help={t('help.otherDeductions')} />
      </FieldGroup>
      <ReferenceDateGroup type="net" />
    </>
  );
}
