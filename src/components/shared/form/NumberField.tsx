import { useState } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './use-form-field';

const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

interface NumberFieldProps extends Omit<TextFieldProps, 'kind' | 'value' | 'onChangeText'> {
  /** Chooses the keypad; the form's schema decides what is valid. */
  isDecimal?: boolean;
}

/** A TextField whose value is a number: `null` while empty, and `NaN` for any other text. */
export function NumberField({ isDecimal = false, ...props }: NumberFieldProps) {
  const { value = null, error, setValue } = useFormField<number | null | undefined>(props.name);
  // Keeps unfinished input such as "1." on show for as long as it parses to the field's value.
  const [typedText, setTypedText] = useState('');
  const text = Object.is(parseNumber(typedText, isDecimal), value)
    ? typedText
    : String(value ?? '');

  return (
    <TextField
      keyboardType={isDecimal ? 'decimal-pad' : 'number-pad'}
      {...props}
      value={text}
      error={error && Number.isNaN(value) ? 'Enter a number.' : error}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        setValue(parseNumber(nextText, isDecimal));
      }}
    />
  );
}

function parseNumber(text: string, isDecimal: boolean): number | null {
  // The decimal pad has a comma instead of a point in many locales.
  const normalizedText = (isDecimal ? text.replace(',', '.') : text).trim();
  if (normalizedText === '') return null;
  return NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}
