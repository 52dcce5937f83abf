import { useFormikContext } from 'formik';

import { Input, type InputProps } from './Input';
import { useInputOrder } from './input-order';
import { useFormField } from './use-form-field';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words' },
  code: { autoCapitalize: 'none', autoComplete: 'off', spellCheck: false },
  email: { autoCapitalize: 'none', autoComplete: 'email', inputMode: 'email' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  url: { autoCapitalize: 'none', inputMode: 'url' },
  password: { autoComplete: 'current-password', secureTextEntry: true },
  newPassword: { autoComplete: 'new-password', secureTextEntry: true },
} satisfies Record<string, Partial<InputProps>>;

export interface TextFieldProps extends Omit<InputProps, 'ref' | 'onSubmitEditing'> {
  name: string;
  /** Chooses the keyboard, capitalisation and autofill. */
  kind?: keyof typeof KIND_PROPS;
  /** Makes the return key submit the form instead of moving to the next input. */
  shouldSubmitOnReturn?: boolean;
}

/** An Input bound to the string field `name` of the enclosing Form. */
export function TextField({
  name,
  kind = 'text',
  shouldSubmitOnReturn = false,
  onBlur,
  ...props
}: TextFieldProps) {
  const { submitForm } = useFormikContext();
  const { value, error, setValue, markTouched } = useFormField<string | null | undefined>(name);
  const { inputRef, isLastInput, focusNextInput } = useInputOrder(name, props.editable !== false);

  const getReturnKeyProps = (): Partial<InputProps> => {
    if (props.multiline) return {};
    if (shouldSubmitOnReturn) return { enterKeyHint: 'go', onSubmitEditing: submitForm };
    if (isLastInput) return { enterKeyHint: 'done' };
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput };
  };

  return (
    <Input
      ref={inputRef}
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={(event) => {
        // An empty field that the user only passed through is not reported until submission.
        if (value) markTouched();
        onBlur?.(event);
      }}
      {...KIND_PROPS[kind]}
      {...getReturnKeyProps()}
      {...props}
    />
  );
}
