import { z } from 'zod';

import { t } from '../../../shared/i18n';
import { parsePhone } from '../../../shared/utils/phone';
import {
  createRequiredField,
  createTextField,
} from '../../../shared/validation/fields';

const MAX_ADDRESS_LENGTH = 500;

export const profileSchema = z.object({
  name: createRequiredField(t('practice.profile.nameRequired')),
  address: createTextField(MAX_ADDRESS_LENGTH),
  city: createTextField(),
  pincode: z
    .string()
    .transform(text => text.replace(/[\s-]/g, '') || null)
    .pipe(
      z
        .string()
        .regex(/^[1-9]\d{5}$/, t('practice.profile.pincodeInvalid'))
        .nullable(),
    ),
  registrationNo: createTextField(),
  phone: z
    .string()
    .trim()
    .refine(
      text => text === '' || parsePhone(text) !== null,
      t('practice.profile.phoneInvalid'),
    )
    .transform(parsePhone),
});
