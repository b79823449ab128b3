import type { ReactElement } from 'react';

import type { TerminationCalculation } from '../../documents';
import { UpcomingGains } from '../planning/UpcomingGains';
import { WaysToLeaveRow } from '../planning/WaysToLeaveRow';
import { NextStepsTimeline } from './NextStepsTimeline';
import { UnemploymentButton } from './UnemploymentButton';

/** What a worker can still choose or must do, under the items of a termination. */
export function TerminationAdvice({
  calculation,
}: {
  calculation: TerminationCalculation;
}): ReactElement {
  const { input, result } = calculation;
  return (
    <>
      <WaysToLeaveRow input={input} warnings={result.warnings} />
      <UpcomingGains input={input} />
      <NextStepsTimeline
        steps={result.nextSteps}
        unemploymentAction={<UnemploymentButton calculation={calculation} />}
      />
    </>
  );
}
