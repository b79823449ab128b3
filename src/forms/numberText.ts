import type { HoursString } from '../engine';

const CLOCK_PATTERN = /^(\d+)[:h]([0-5]\d)(?:min|m)?$/;
/** Three decimal places would be ambiguous with a thousands separator. */
const DECIMAL_PATTERN = /^(\d+)(?:[.,](\d{1,2}))?(?:h|hs|horas?)?$/;

/** Reads `10`, `10,5`, `10:30` and `10h30`. Returns undefined for any other text. */
export function parseHoursText(text: string): HoursString | undefined {
  const compactText = text.replace(/\s/g, '').toLowerCase();
  const [, clockHours, minutes] = CLOCK_PATTERN.exec(compactText) ?? [];
  if (minutes !== undefined) return `${clockHours}:${minutes}`;
  const [, hours, fraction] = DECIMAL_PATTERN.exec(compactText) ?? [];
  return fraction === undefined ? hours : `${hours}.${fraction}`;
}

export function formatHoursText(hours: HoursString): string {
  return hours.replace('.', ',');
}

export function parseIntegerText(text: string): number | undefined {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : undefined;
}
