import type { ComponentProps } from 'react';

import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { SubmitFooter } from '../../../components/common/SubmitFooter';

type AuthSubmitProps = Pick<
  ComponentProps<typeof SubmitFooter>,
  'label' | 'submission'
>;

/** Stays enabled offline, unlike `SubmitFooter`: these screens have no banner to say why. */
export function AuthSubmit({ label, submission }: AuthSubmitProps) {
  return (
    <>
      <Notice message={submission.errorMessage} />
      <Button
        label={label}
        isBusy={submission.isSubmitting}
        onPress={submission.submitForm}
      />
    </>
  );
}
