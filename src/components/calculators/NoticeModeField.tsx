import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getEffectiveReason, NOTICE_MODES, REASON_RULES, type NoticeMode } from '../../engine';
import type { FormValues } from '../../forms/formValues';
import { useFormSelector } from '../../hooks/useFormSelector';
import { SegmentedControl } from '../forms/SegmentedControl';

/** A worker who owes the notice either serves it or does not, so two modes are enough. */
const OWED_NOTICE_MODES = ['worked', 'waived'] as const;

export function NoticeModeField(): ReactElement {
  const { t } = useTranslation('forms');
  const { field } = useController<FormValues, 'noticeMode'>({ name: 'noticeMode' });
  const isOwed = useFormSelector(
    ({ reason, hasEarlyTerminationClause }) =>
      REASON_RULES[getEffectiveReason(reason, hasEarlyTerminationClause)].notice === 'owed',
  );
  const choices = isOwed
    ? OWED_NOTICE_MODES.map((value) => ({
        value,
        label: t(`owedNoticeModes.${value}.label`),
        description: t(`owedNoticeModes.${value}.description`),
      }))
    : NOTICE_MODES.map((value) => ({
        value,
        label: t(`noticeModes.${value}.label`),
        description: t(`noticeModes.${value}.description`),
      }));
  return (
    <SegmentedControl<NoticeMode>
      label={t('labels.noticeMode')}
      choices={choices}
      selectedValue={isOwed && field.value !== 'worked' ? 'waived' : field.value}
      onSelect={field.onChange}
    />
  );
}
