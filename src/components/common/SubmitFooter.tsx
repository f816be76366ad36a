import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, type ButtonVariant } from './Button';
import { Notice } from './Notice';

interface SubmitFooterProps {
  label: string;
  variant?: ButtonVariant;
  /** From `useFormSubmit`. */
  submission: {
    submitForm(): void;
    isSubmitting: boolean;
    errorMessage?: string;
  };
}

/** The `footer` of a form's `ScrollScreen`. */
export function SubmitFooter({
  label,
  variant,
  submission,
}: SubmitFooterProps) {
  const isOffline = useIsOffline();
  return (
    <>
      <Notice message={submission.errorMessage} />
      <Button
        label={label}
        variant={variant}
        isBusy={submission.isSubmitting}
        isDisabled={isOffline}
        onPress={submission.submitForm}
      />
    </>
  );
}
