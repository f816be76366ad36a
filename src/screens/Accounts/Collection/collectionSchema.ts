import { z } from 'zod';

import { t } from '../../../shared/i18n';
import { parseRupees } from '../../../shared/utils/money';

const MIN_BASE_PAISE = 100;
const MAX_BASE_PAISE = 10_000_000;

export const COUNTER_METHODS = ['cash', 'upi', 'card'] as const;

const rangeMessage = t('billing.collect.amountRange');

export const basePaiseField = z
  .string()
  .trim()
  .min(1, rangeMessage)
  .transform(parseRupees)
  .pipe(
    z
      .number(t('billing.collect.amountFormat'))
      .min(MIN_BASE_PAISE, rangeMessage)
      .max(MAX_BASE_PAISE, rangeMessage),
  );

export const collectionSchema = z.object({
  basePaise: basePaiseField,
  method: z.enum(COUNTER_METHODS),
});
