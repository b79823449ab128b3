import { useState, type ComponentType, type ReactElement } from 'react';

import { NetSalaryForm } from '../components/calculators/NetSalaryForm';
import { OvertimeForm } from '../components/calculators/OvertimeForm';
import { TerminationForm } from '../components/calculators/TerminationForm';
import { ThirteenthForm } from '../components/calculators/ThirteenthForm';
import { UnemploymentForm } from '../components/calculators/UnemploymentForm';
import { VacationForm } from '../components/calculators/VacationForm';
import { PrefillNotice } from '../components/documents/PrefillNotice';
import { CalculateBar } from '../components/forms/CalculateBar';
import { CalculatorAppBar } from '../components/forms/CalculatorAppBar';
import { CalculatorFormProvider } from '../components/forms/CalculatorFormProvider';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import type { ScreenProps } from '../constants/routes';
import { useStores } from '../contexts/AppContext';
import { isTerminationCalculation } from '../documents';
import type { CalculatorType } from '../engine';
import type { Calculation } from '../explanation';
import { useAppNavigation } from '../hooks/useAppNavigation';

const FORMS: Record<CalculatorType, ComponentType> = {
  termination: TerminationForm,
  unemployment: UnemploymentForm,
  net: NetSalaryForm,
  vacation: VacationForm,
  thirteenth: ThirteenthForm,
  overtime: OvertimeForm,
};

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactElement {
  const { type, prefill, reading, isEditing } = route.params;
  const navigation = useAppNavigation();
  const { snackbar } = useStores();
  // As a key, it returns a cleared form to its top.
  const [clearCount, setClearCount] = useState(0);
  const Form = FORMS[type];

  function showResult(calculation: Calculation): void {
    // A "saved" message about the previous result must not show over this one.
    snackbar.getState().dismiss();
    if (reading && isTerminationCalculation(calculation)) {
      navigation.navigate('DocumentComparison', { calculation, reading });
    } else {
      navigation.navigate('Result', { calculation });
    }
  }

  return (
    <CalculatorFormProvider type={type} prefill={prefill}>
      <ScreenLayout
        appBar={<CalculatorAppBar type={type} onClear={() => setClearCount(clearCount + 1)} />}
        footer={<CalculateBar onSubmit={showResult} />}
      >
        <ScrollContent key={clearCount} hasInputs>
          {reading && <PrefillNotice contract={reading.document.contract} isEditing={isEditing} />}
          <Form />
        </ScrollContent>
      </ScreenLayout>
    </CalculatorFormProvider>
  );
}
