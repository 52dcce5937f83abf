import { Box } from '../Box';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import { getInputSurface } from './input-surface';
import { useFormField } from './use-form-field';

interface SwitchFieldProps extends Omit<SwitchRowProps, 'value' | 'onChange'> {
  name: string;
}

/** A framed SwitchRow bound to the boolean field `name`. */
export function SwitchField({ name, ...props }: SwitchFieldProps) {
  const { value, error, setValue } = useFormField<boolean>(name);
  return (
    <FieldFrame error={error}>
      <Box {...getInputSurface({ isInvalid: Boolean(error) })} paddingHorizontal="m">
        <Box flex={1}>
          <SwitchRow {...props} value={value} onChange={setValue} />
        </Box>
      </Box>
    </FieldFrame>
  );
}
