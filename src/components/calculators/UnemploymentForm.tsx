import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { REASON_RULES } from '../../engine';
import { useFormSelector } from '../../hooks/useFormSelector';
import { FieldGroup } from '../forms/FieldGroup';
import { MoneyField } from '../forms/MoneyField';
import { ReasonField } from '../forms/ReasonField';
import { ReferenceDateGroup } from '../forms/ReferenceDateGroup';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import { Notice } from '../layouts/Notice';

const PRIOR_REQUEST_COUNTS = [0, 1, 2] as const;

export function UnemploymentForm(): ReactElement {
  const { t } = useTranslation('forms');
  const isEligible = useFormSelector(({ reason }) => REASON_RULES[reason].hasUnemploymentInsurance);
  return (
    <>
      <FieldGroup legend={t('groups.ending')}>
        <ReasonField />
        {!isEligible && <Notice tone="warning" text={t('hints.reasonNotEligible')} />}
      </FieldGroup>
      <FieldGroup legend={t('groups.lastSalaries')}>
        <MoneyField name="last3Salaries.0" help={t('help.last3Salaries')} />
        <MoneyField name="last3Salaries.1" />
        <MoneyField name="last3Salaries.2" hint={t('hints.last3Salaries')} />
      </FieldGroup>
      <FieldGroup legend={t('groups.workHistory')}>
        <TextField name="monthsWorkedLast36" hint={t('hints.monthsWorkedLast36')} />
        <SegmentedField
          name="priorRequests"
          choices={PRIOR_REQUEST_COUNTS.map((value) => ({
            value,
            label: t(`priorRequests.${value}`),
          }))}
        />
      </FieldGroup>
      <ReferenceDateGroup type="unemployment" />
    </>
  );
}
