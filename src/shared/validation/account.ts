import { z } from 'zod';

import { t } from '../i18n';
import { createRequiredField } from './fields';

const SINGLE_USE_CODE_LENGTH = 16;

export const memberNameField = createRequiredField(
  t('account.fields.nameRequired'),
);

/** A reset, invitation or recovery code. Whitespace and punctuation are dropped. */
export const singleUseCodeField = z
  .string()
  .transform(text => text.replace(/[^a-z0-9]/gi, ''))
  .pipe(
    z.string().length(SINGLE_USE_CODE_LENGTH, t('account.fields.codeFormat')),
  );
