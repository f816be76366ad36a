import { z } from 'zod';

import { t } from '../../../shared/i18n';
import {
  codeField,
  createRequiredField,
  createTextField,
} from '../../../shared/validation/fields';

const digitsField = z.string().overwrite(text => text.replace(/[\s-]/g, ''));

export const payoutAccountSchema = z
  .object({
    holder: createRequiredField(t('billing.payout.validation.holder')),
    accountNumber: digitsField.regex(
      /^\d{9,18}$/,
      t('billing.payout.validation.accountNumber'),
    ),
    accountNumberConfirmation: digitsField,
    ifsc: z
      .string()
      .overwrite(text => text.replace(/\s/g, '').toUpperCase())
      .regex(/^[A-Z]{4}0[A-Z0-9]{6}$/, t('billing.payout.validation.ifsc')),
    code: codeField,
  })
  .refine(values => values.accountNumber === values.accountNumberConfirmation, {
    path: ['accountNumberConfirmation'],
    message: t('billing.payout.validation.mismatch'),
  });

/** An empty `value` removes the saved ID, so it is valid only if `hasSavedId`. */
export function createUpiIdSchema(hasSavedId: boolean) {
  return z.object({
    value: createTextField()
      .toLowerCase()
      .refine(
        text =>
          /^[a-z0-9._-]+@[a-z][a-z0-9.]+$/.test(text) ||
          (hasSavedId && text === ''),
        t('billing.upi.invalid'),
      )
      .transform(text => text || null),
    code: codeField,
  });
}
