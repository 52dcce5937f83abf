import { useState } from 'react';

import type { CardRangePreview, PersonSummary } from '@/api/schema.gen';
import { MethodStep, type MethodValues } from '@/components/registration/MethodStep';
import { PeopleStep } from '@/components/registration/PeopleStep';
import { RangeResult } from '@/components/registration/RangeResult';
import { RangeStep } from '@/components/registration/RangeStep';
import { ReaderStep } from '@/components/registration/ReaderStep';
import { RegistrationHeader } from '@/components/registration/RegistrationHeader';
import { Button, Screen } from '@/components/shared';
import {
  useConnectReader,
  usePreviewCardRange,
  type ReaderConnection,
} from '@/hooks/use-registration';
import type { ScreenProps } from '@/navigation/types';

type RegistrationState =
  | { step: 'people' | 'method' }
  | { step: 'range' | 'rangeResult'; preview: CardRangePreview }
  | { step: 'reader'; connection: ReaderConnection };

const INITIAL_METHOD: MethodValues = { method: 'range', firstNumber: '', doorId: '' };

export function BulkRegistrationScreen({ navigation }: ScreenProps<'BulkRegistration'>) {
  const [state, setState] = useState<RegistrationState>({ step: 'people' });
  const [people, setPeople] = useState<PersonSummary[]>([]);
  const [methodValues, setMethodValues] = useState(INITIAL_METHOD);
  const previewCardRange = usePreviewCardRange();
  const connectReader = useConnectReader();

  const showMethodStep = () => setState({ step: 'method' });

  async function previewRange(firstNumber: string, skipsUsedNumbers: boolean) {
    const personIds = people.map(({ id }) => id);
    const preview = await previewCardRange.submit({ personIds, firstNumber, skipsUsedNumbers });
    setState({ step: 'range', preview });
  }

  async function submitMethod(values: MethodValues) {
    setMethodValues(values);
    if (values.method === 'range') await previewRange(values.firstNumber, false);
    else setState({ step: 'reader', connection: await connectReader(values.doorId) });
  }

  switch (state.step) {
    case 'people':
      return (
        <PeopleStep selectedPeople={people} onChange={setPeople} onContinue={showMethodStep} />
      );
    case 'method':
      return (
        <MethodStep
          people={people}
          initialValues={methodValues}
          onSubmit={submitMethod}
          onBack={() => setState({ step: 'people' })}
        />
      );
    case 'range':
      return (
        <RangeStep
          preview={state.preview}
          onSkipUsedNumbers={() => previewRange(methodValues.firstNumber, true)}
          onBack={showMethodStep}
          onAssigned={() => setState({ ...state, step: 'rangeResult' })}
        />
      );
    case 'rangeResult':
      return (
        <Screen
          header={<RegistrationHeader step={4} />}
          footer={<Button label="Done" onPress={navigation.goBack} />}
        >
          <RangeResult preview={state.preview} />
        </Screen>
      );
    case 'reader':
      return (
        <ReaderStep
          people={people}
          connection={state.connection}
          onBack={showMethodStep}
          onFinish={navigation.goBack}
        />
      );
  }
}
