import { EncodingStep } from '@/components/imports/EncodingStep';
import { FileStep } from '@/components/imports/FileStep';
import { ImportResult } from '@/components/imports/ImportResult';
import { MappingStep } from '@/components/imports/MappingStep';
import { PreviewStep } from '@/components/imports/PreviewStep';
import { StepHeader } from '@/components/imports/StepHeader';
import { Button, Screen } from '@/components/shared';
import { useImportWizard } from '@/hooks/use-import-wizard';
import { useStepBack } from '@/hooks/use-step-back';
import type { ScreenProps } from '@/navigation/types';

const STEP_NUMBERS = { file: 1, encoding: 2, mapping: 2, preview: 3, result: 4 };

export function ImportWizardScreen({ route, navigation }: ScreenProps<'ImportWizard'>) {
  // A deep link can carry any text.
  const kind = route.params.kind === 'credentials' ? 'credentials' : 'people';
  const wizard = useImportWizard(kind);
  const { state } = wizard;
  useStepBack(state.step !== 'file' && state.step !== 'result', wizard.goBack);

  const header = (
    <StepHeader
      title={`Import ${kind}`}
      step={STEP_NUMBERS[state.step]}
      stepCount={STEP_NUMBERS.result}
    />
  );

  switch (state.step) {
    case 'file':
      return <FileStep header={header} kind={kind} wizard={wizard} />;
    case 'encoding':
      return <EncodingStep header={header} source={state.source} wizard={wizard} />;
    case 'mapping':
      return <MappingStep header={header} state={state} wizard={wizard} />;
    case 'preview':
      return (
        <PreviewStep
          header={header}
          job={state.job}
          excludedRows={state.excludedRows}
          wizard={wizard}
        />
      );
    case 'result':
      return (
        <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
          <ImportResult job={state.job} hasNextSteps={kind === 'people'} />
        </Screen>
      );
  }
}
