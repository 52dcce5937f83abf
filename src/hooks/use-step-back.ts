import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `hasPreviousStep`, the back button, gesture and key call `onBack` and keep the screen. */
export function useStepBack(hasPreviousStep: boolean, onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(hasPreviousStep, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
