import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicableFields } from '../../hooks/useApplicableFields';
import { CheckboxField } from '../forms/CheckboxField';
import { CountField } from '../forms/CountField';
import { DateField } from '../forms/DateField';
import { FieldGroup } from '../forms/FieldGroup';
import { MoneyField } from '../forms/MoneyField';
import { ReasonField } from '../forms/ReasonField';
import { WrappingRow } from '../layouts/WrappingRow';
import { AccruedVacationField } from './AccruedVacationField';
import { NoticeModeField } from './NoticeModeField';
import { RareTerminationFields } from './RareTerminationFields';
import { ServiceLengthTag } from './ServiceLengthTag';

export function TerminationForm(): ReactElement {
  const { t } = useTranslation('forms');
  const isApplicable = useApplicableFields();
  return (
    <>
      <FieldGroup legend={t('groups.ending')}>
        <ReasonField />
        {isApplicable('hasEarlyTerminationClause') && (
          <CheckboxField name="hasEarlyTerminationClause" />
        )}
        {isApplicable('noticeMode') && <NoticeModeField />}
        {isApplicable('isNoticeDeducted') && <CheckboxField name="isNoticeDeducted" />}
        {isApplicable('hasNewJob') && <CheckboxField name="hasNewJob" />}
      </FieldGroup>
      <FieldGroup legend={t('groups.contract')}>
        <WrappingRow minChildWidth={156}>
          <DateField name="hireDate" />
          <DateField name="endDate" />
        </WrappingRow>
        <ServiceLengthTag />
        {isApplicable('fixedTermPlannedEnd') && (
          <DateField name="fixedTermPlannedEnd" hint={t('hints.fixedTermPlannedEnd')} />
        )}
        <MoneyField name="monthlySalary" help={t('help.baseSalary')} />
      </FieldGroup>
      <FieldGroup legend={t('groups.balances')}>
        <AccruedVacationField />
        {isApplicable('isThirteenthPaid') && <CheckboxField name="isThirteenthPaid" />}
        <MoneyField
          name="fgtsBalance"
          hint={t('hints.fgtsBalance')}
          help={t('help.fgtsBalance')}
          isLast
        />
        <CountField name="dependents" hint={t('hints.dependents')} />
      </FieldGroup>
      <RareTerminationFields isApplicable={isApplicable} />
    </>
  );
}
