import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HAZARD_PERCENTS, type TerminationField } from '../../engine';
import type { FormValues } from '../../forms/formValues';
import { useFormSelector } from '../../hooks/useFormSelector';
import { CheckboxField } from '../forms/CheckboxField';
import { CountField } from '../forms/CountField';
import { DateField } from '../forms/DateField';
import { FieldGroup } from '../forms/FieldGroup';
import { MoneyField } from '../forms/MoneyField';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import { DisclosureRow } from '../layouts/DisclosureRow';

const RARE_FIELDS = [
  'averageExtras',
  'hazardPercent',
  'hasDangerPay',
  'familyAllowanceChildCount',
  'finalMonthExtras',
  'finalMonthUnpaidDays',
  'workedNoticeDays',
  'usedVacationDays',
  'unjustifiedAbsences',
  'thirteenthAdvance',
  'alimony',
  'salaryAdvance',
  'payrollLoan',
  'otherDeductions',
  'paymentDate',
  'hasBirthdayWithdrawal',
] as const satisfies readonly (TerminationField & keyof FormValues)[];

interface RareFieldsProps {
  isApplicable: (name: TerminationField) => boolean;
}

/** The fields that most workers leave blank, collapsed under a count of those that are filled. */
export function RareTerminationFields({ isApplicable }: RareFieldsProps): ReactElement {
  const { t } = useTranslation('forms');
  const filledFields = useFormSelector((values) => RARE_FIELDS.filter((name) => values[name]));
  const filledCount = filledFields.filter(isApplicable).length;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <DisclosureRow
        title={t('groups.rare')}
        badge={filledCount > 0 ? t('filledCount', { count: filledCount }) : undefined}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <RareFieldGroups isApplicable={isApplicable} />}
    </>
  );
}

function RareFieldGroups({ isApplicable }: RareFieldsProps): ReactElement {
  const { t } = useTranslation('forms');
  const hazardChoices = HAZARD_PERCENTS.map((value) => ({
    value,
    label: value === 0 ? t('none') : `${value}%`,
  }));
  return (
    <>
      <FieldGroup legend={t('groups.extraPay')}>
        <MoneyField name="averageExtras" help={t('help.averageExtras')} />
        <SegmentedField
          name="hazardPercent"
          choices={hazardChoices}
          hint={t('hints.hazardPercent')}
        />
        <CheckboxField name="hasDangerPay" />
        <CountField name="familyAllowanceChildCount" hint={t('hints.familyAllowanceChildCount')} />
      </FieldGroup>
      <FieldGroup legend={t('groups.finalMonth')}>
        <MoneyField name="finalMonthExtras" help={t('help.finalMonthExtras')} />
        <TextField name="finalMonthUnpaidDays" help={t('help.finalMonthUnpaidDays')} />
        {isApplicable('workedNoticeDays') && (
          <TextField
            name="workedNoticeDays"
            hint={t('hints.workedNoticeDays')}
            help={t('help.workedNoticeDays')}
          />
        )}
      </FieldGroup>
      <FieldGroup legend={t('groups.vacation')}>
        {isApplicable('usedVacationDays') && (
          <TextField name="usedVacationDays" help={t('help.usedVacationDays')} />
        )}
        <TextField name="unjustifiedAbsences" help={t('help.unjustifiedAbsences')} />
      </FieldGroup>
      <FieldGroup legend={t('groups.advances')}>
        {isApplicable('thirteenthAdvance') && (
          <MoneyField name="thirteenthAdvance" help={t('help.thirteenthAdvance')} />
        )}
        <MoneyField name="salaryAdvance" help={t('help.salaryAdvance')} />
        <MoneyField name="payrollLoan" help={t('help.payrollLoan')} />
        <MoneyField name="alimony" help={t('help.alimony')} />
        <MoneyField name="otherDeductions" help={t('help.otherDeductions')} />
      </FieldGroup>
      <FieldGroup legend={t('groups.payment')}>
        <DateField name="paymentDate" hint={t('hints.paymentDate')} isLast />
        <CheckboxField name="hasBirthdayWithdrawal" />
      </FieldGroup>
    </>
  );
}
