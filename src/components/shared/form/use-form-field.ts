import { getIn, useField, useFormikContext } from 'formik';

import { useFormStatus } from './form-status';

/**
 * Binds a control to the field `name` of the enclosing Form. A validation error shows once the
 * field is touched; a server error shows until the submitted value is changed.
 */
export function useFormField<Value>(name: string) {
  const [{ value }, meta, helpers] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  const status = useFormStatus();

  const isTouched = meta.touched || submitCount > 0;
  const validationError = isTouched && typeof meta.error === 'string' ? meta.error : undefined;
  const isUnchanged = getIn(status?.submittedValues, name) === value;
  const serverError = isUnchanged ? status?.failure?.fieldErrors[name] : undefined;

  return {
    value,
    error: validationError ?? serverError,
    setValue: (nextValue: Value) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}
