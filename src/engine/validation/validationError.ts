import type { CalcInput, DecimalString, IsoDate } from '../input';

type NoParams = Record<string, never>;

interface ViolationParams {
  required: NoParams;
  invalidAmount: NoParams;
  invalidDate: NoParams;
  invalidHours: NoParams;
  invalidOption: NoParams;
  amountNotPositive: NoParams;
  amountNegative: NoParams;
  amountTooHigh: { maximum: DecimalString };
  integerOutOfRange: { minimum: number; maximum: number };
  hoursTooHigh: { maximum: number };
  tooManySalaries: { maximum: number };
  dateBeforeTables: { minimum: IsoDate };
  hireDateTooEarly: { minimum: IsoDate };
  hireDateInFuture: NoParams;
  endDateBeforeHireDate: { hireDate: IsoDate };
  endDateTooLate: { maximum: IsoDate; dayCount: number };
  tooManyVacationPeriods: { maximum: number };
  usedDaysWithoutPeriod: NoParams;
  plannedEndNotAfterEndDate: { endDate: IsoDate };
  plannedEndTooLate: { maximum: IsoDate };
  paymentBeforeEndDate: { endDate: IsoDate };
  thirteenthPaidOutsideDecember: NoParams;
  deductionsAboveSalary: { excess: DecimalString };
  firstInstallmentTooHigh: { maximum: DecimalString };
  tooManyMonthDays: { maximum: number };
}

export type ValidationCode = keyof ViolationParams;

export type Violation = {
  [Code in ValidationCode]: { code: Code; params: ViolationParams[Code] };
}[ValidationCode];

/** `field` is an input key, or a key and an index such as `last3Salaries.0`. */
export type ValidationError = Violation & { field: string };

type PartialOf<Input> = Input extends { type: string }
  ? Pick<Input, 'type'> & {
      [Key in Exclude<keyof Input, 'type'>]?: Input[Key] extends (infer Element)[]
        ? (Element | undefined)[]
        : Input[Key];
    }
  : never;

/** An input that is still being typed: any field but `type` can be absent or malformed. */
export type PartialCalcInput = PartialOf<CalcInput>;
