import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { useFormSubmit } from '../../../hooks/useFormSubmit';

interface SubmitButtonProps {
  label: string;
  submission: ReturnType<typeof useFormSubmit>;
}

/** A form's main button, below the error that belongs to no field. */
export function SubmitButton({ label, submission }: SubmitButtonProps) {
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
