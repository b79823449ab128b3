import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { CalculatorType, PartialCalcInput, TerminationInput } from '../engine';
import type { Calculation } from '../explanation';

/** The three tabs, which are the routes of the drawer. */
export type TabParams = {
  Home: undefined;
  History: undefined;
  More: undefined;
};

/** The tabs and every screen that is pushed above them. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Calculator: { type: CalculatorType; prefill?: PartialCalcInput };
  /** `isStored` marks a result that History reopened. */
  Result: { calculation: Calculation; isStored?: boolean };
  WaysToLeave: { input: TerminationInput; warnings: string[] };
  Sources: undefined;
  Pro: undefined;
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
