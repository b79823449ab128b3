import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { DocumentCheck, Reading, TerminationCalculation } from '../documents';
import type { CalculatorType, PartialCalcInput, TerminationInput } from '../engine';
import type { Calculation } from '../explanation';
import type { Photo } from '../services/documentFiles/documentFiles';
import type { PickedFile, ReadOutcome } from '../services/documentFiles/readPickedFile';

/** The three tabs, which are the routes of the drawer. */
export type TabParams = {
  Home: undefined;
  History: undefined;
  More: undefined;
};

interface DocumentCheckParams {
  /** Absent when the check starts from the document. */
  calculation?: TerminationCalculation;
}

/** The tabs and every screen that is pushed above them. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** With a `reading`, the form leads to its comparison instead of the result. */
  Calculator: {
    type: CalculatorType;
    prefill?: PartialCalcInput;
    reading?: Reading;
    /** `prefill` is the input of an earlier calculation, not the data of the document. */
    isEditing?: boolean;
  };
  /** `isStored` marks a result that History reopened. */
  Result: { calculation: Calculation; isStored?: boolean };
  WaysToLeave: { input: TerminationInput; warnings: string[] };
  Sources: undefined;
  Pro: undefined;
  DocumentSource: DocumentCheckParams;
  DocumentCrop: DocumentCheckParams & { photo: Photo };
  DocumentReading: DocumentCheckParams & { file: PickedFile };
  DocumentReview: DocumentCheckParams & ReadOutcome;
  DocumentComparison: { calculation: TerminationCalculation; reading: Reading };
  SavedComparison: { calculation: Calculation; check: DocumentCheck };
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}
