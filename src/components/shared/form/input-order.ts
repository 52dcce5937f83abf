import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type Dispatch,
  type RefObject,
  type SetStateAction,
} from 'react';
import type { TextInput } from 'react-native';

export interface RegisteredInput {
  name: string;
  ref: RefObject<TextInput | null>;
}

interface InputOrder {
  /** The editable text inputs of a Form, in screen order. */
  inputs: RegisteredInput[];
  setInputs: Dispatch<SetStateAction<RegisteredInput[]>>;
}

export const InputOrderContext = createContext<InputOrder>({ inputs: [], setInputs: () => {} });

/** Registers the input of the field `name`, so that its return key can focus the next input. */
export function useInputOrder(name: string, isEditable: boolean) {
  const { inputs, setInputs } = useContext(InputOrderContext);
  const inputRef = useRef<TextInput>(null);
  const inputCount = inputs.length;

  // Effects run in tree order. Every input registers again when `inputCount` changes, which puts
  // a field that appears later at its position on the screen.
  useLayoutEffect(() => {
    if (!isEditable) return;
    const input = { name, ref: inputRef };
    setInputs((current) => [...current, input]);
    return () => setInputs((current) => current.filter((other) => other !== input));
  }, [name, isEditable, inputCount, setInputs]);

  const nextInput = inputs[inputs.findIndex((input) => input.name === name) + 1];
  return {
    inputRef,
    isLastInput: !nextInput,
    focusNextInput: () => nextInput?.ref.current?.focus(),
  };
}
