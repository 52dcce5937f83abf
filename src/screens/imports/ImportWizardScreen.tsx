import { FileStep } from '@/components/imports/FileStep';
import { ImportResult } from '@/components/imports/ImportResult';
import { MappingStep } from '@/components/imports/MappingStep';
import { PreviewStep } from '@/components/imports/PreviewStep';
import { StepHeader } from '@/components/imports/StepHeader';
import { Button, Screen } from '@/components/shared';
import { useImportWizard } from '@/hooks/use-import-wizard';
import { useStepBack } from '@/hooks/use-step-back';
import type { ScreenProps } from '@/navigation/types';

const STEPS = ['file', 'mapping', 'preview', 'result'] as const;

export function ImportWizardScreen({ route, navigation }: ScreenProps<'ImportWizard'>) {
  // A deep link can carry any text.
  const kind = route.params.kind === 'credentials' ? 'credentials' : 'people';
  const wizard = useImportWizard(kind);
  const { state } = wizard;
  useStepBack(state.step === 'mapping' || state.step === 'preview', wizard.goBack);

  const header = (
    <StepHeader
      title={`Import ${kind}`}
      step={STEPS.indexOf(state.step) + 1}
      stepCount={STEPS.length}
    />
  );

  switch (state.step) {
    case 'file':
      return <FileStep header={header} kind={kind} wizard={wizard} />;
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
          <ImportResult job={state.job} />
        </Screen>
      );
  }
}
