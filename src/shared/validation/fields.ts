/** Form field rules. The server checks the same limits. */
import { z } from 'zod';

import { t } from '../i18n';
import { parsePhone } from '../utils/phone';

const MAX_LINE_LENGTH = 120;
const MAX_PASSWORD_LENGTH = 128;
const MIN_BIRTH_YEAR = 1900;

export function createTextField(max = MAX_LINE_LENGTH) {
  return z.string().trim().max(max, t('common.validation.tooLong', { max }));
}

export function createRequiredField(message: string, max?: number) {
  return createTextField(max).min(1, message);
}

export const emailField = z
  .string()
  .trim()
  .pipe(z.email(t('common.validation.email')));

export const passwordField = z.string().min(1, t('common.validation.password'));

export const newPasswordField = z
  .string()
  .min(12, t('common.validation.newPassword'))
  .max(
    MAX_PASSWORD_LENGTH,
    t('common.validation.tooLong', { max: MAX_PASSWORD_LENGTH }),
  );

export const codeField = z.string().length(6, t('common.validation.code'));

const phoneField = z
  .string()
  .refine(text => parsePhone(text) !== null, t('common.validation.phone'));

export function createPatientSchema(today: string) {
  const year = Number(today.slice(0, 4));
  const birthYearMessage = t('common.validation.birthYear', { year });
  return z.object({
    name: createRequiredField(t('common.validation.patientName')),
    phone: phoneField,
    birthYear: z
      .string()
      .transform(Number)
      .pipe(
        z
          .int(birthYearMessage)
          .min(MIN_BIRTH_YEAR, birthYearMessage)
          .max(year, birthYearMessage),
      ),
    sex: z
      .string()
      .pipe(z.enum(['f', 'm', 'other'], t('common.validation.sex'))),
  });
}
