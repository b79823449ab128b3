import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalculatorType } from '../../engine';
import { createDefaultValues, type FormValues } from '../../forms/formValues';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { AppBar } from '../navigation/AppBar';

interface CalculatorAppBarProps {
  type: CalculatorType;
  onClear: () => void;
}

/** The app bar of a form, with "Novo cálculo", which clears the form after asking. */
export function CalculatorAppBar({ type, onClear }: CalculatorAppBarProps): ReactElement {
  const { t } = useTranslation(['forms', 'common']);
  const { reset } = useFormContext<FormValues>();
  const currentDate = useCurrentDate();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearForm(): void {
    setIsConfirming(false);
    reset(createDefaultValues(type, currentDate));
    onClear();
  }

  return (
    <>
      <AppBar
        title={t(`common:calculators.${type}.title`)}
        actions={[
          { icon: 'broom', label: t('clear.action'), onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('clear.title')}
          description={t('clear.description')}
          confirmLabel={t('clear.confirm')}
          onConfirm={clearForm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
