import * as v from 'valibot';

import { LANGUAGES } from '../../../locales/languages';

export const decimalSchema = v.pipe(v.string(), v.decimal());
export const dateSchema = v.pipe(v.string(), v.isoDate());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const languageSchema = v.picklist(LANGUAGES);
