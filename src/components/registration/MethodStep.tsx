import { object, string } from 'yup';

import type { PersonSummary } from '@/api/schema.gen';
import { DoorField } from '@/components/doors/DoorField';
import {
  Banner,
  Form,
  FormError,
  ScrollScreen,
  SegmentedField,
  StepTitle,
  SubmitButton,
  TextField,
} from '@/components/shared';
import { useStepBack } from '@/hooks/use-step-back';
import { formatCount } from '@/lib/format-text';

import { RegistrationHeader } from './RegistrationHeader';

export interface MethodValues {
  method: 'range' | 'reader';
  firstNumber: string;
  doorId: string;
}

const METHOD_OPTIONS = [
  { value: 'range', label: 'Number range' },
  { value: 'reader', label: 'At a reader' },
];

const methodSchema = object({
  firstNumber: string().when('method', {
    is: 'range',
    then: (schema) =>
      schema
        .trim()
        .required('Enter the number of the first card.')
        .matches(/^\d*$/, 'Use digits only.'),
  }),
  doorId: string().when('method', {
    is: 'reader',
    then: (schema) => schema.required('Choose the door whose reader you will use.'),
  }),
});

interface MethodStepProps {
  people: PersonSummary[];
  initialValues: MethodValues;
  onSubmit: (values: MethodValues) => Promise<void>;
  onBack: () => void;
}

export function MethodStep({ people, initialValues, onSubmit, onBack }: MethodStepProps) {
  useStepBack(true, onBack);
  return (
    <Form initialValues={initialValues} validationSchema={methodSchema} onSubmit={onSubmit}>
      {({ values }) => (
        <ScrollScreen
          header={<RegistrationHeader step={2} />}
          footer={
            <>
              <FormError />
              <SubmitButton
                label={values.method === 'range' ? 'Preview numbers' : 'Start reading cards'}
              />
            </>
          }
        >
          <StepTitle
            title="Which cards?"
            subtitle={`For ${formatCount(people.length, 'person', 'people')}, in the order selected.`}
          />
          <SegmentedField name="method" label="Register by" options={METHOD_OPTIONS} />
          {values.method === 'range' ? (
            <TextField
              name="firstNumber"
              label="First card number"
              keyboardType="number-pad"
              maxLength={40}
              hint={`${people[0]?.fullName} gets this card, and the others get the numbers that follow. Leading zeros are kept.`}
              shouldSubmitOnReturn
            />
          ) : (
            <>
              <DoorField
                name="doorId"
                label="Reader"
                hint="You'll present the cards there, one after another."
              />
              <Banner
                tone="info"
                message="Choose a reader you can watch. Any unassigned card presented there goes to the next person."
              />
            </>
          )}
        </ScrollScreen>
      )}
    </Form>
  );
}
