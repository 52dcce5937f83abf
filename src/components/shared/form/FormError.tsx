import { getIn, useFormikContext } from 'formik';

import { Banner } from '../Banner';
import { Text } from '../Text';
import { useFormStatus } from './form-status';

interface FormErrorProps {
  /** Also points to invalid fields, for a form whose fields can be scrolled out of view. */
  hasFieldPrompt?: boolean;
}

/** Says why the last submission failed, including server errors for fields that the form lacks. */
export function FormError({ hasFieldPrompt = false }: FormErrorProps) {
  const { isValid, submitCount, values } = useFormikContext();
  const status = useFormStatus();
  const failure = status?.submittedValues === values ? status?.failure : undefined;

  if (failure) {
    const fieldErrors = Object.entries(failure.fieldErrors);
    const messages = new Set([failure.message, ...Object.values(failure.fieldErrors)]);
    for (const [name, message] of fieldErrors) {
      if (getIn(values, name) !== undefined) messages.delete(message);
    }
    if (messages.size > 0) return <Banner tone="danger" message={[...messages].join(' ')} />;
  }

  const hasInvalidField = failure !== undefined || (submitCount > 0 && !isValid);
  if (!hasFieldPrompt || !hasInvalidField) return null;
  return (
    <Text variant="caption" color="danger" textAlign="center">
      Check the highlighted fields.
    </Text>
  );
}
