import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  /** The result of `useForm`. */
  form: { submit(): void; isSubmitting: boolean; submitError: string | undefined };
}

/** The footer of a form that writes to the server: the error of its last request, over its button. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <Notice message={form.submitError} />
      <Button {...buttonProps} isLoading={form.isSubmitting} requiresNetwork onPress={form.submit} />
    </>
  );
}
