import { Button, type ButtonVariant } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import type { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOffline } from '../../../hooks/useIsOffline';

interface SubmitFooterProps {
  label: string;
  variant?: ButtonVariant;
  submission: ReturnType<typeof useFormSubmit>;
}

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
