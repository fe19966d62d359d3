import { ColumnsStep } from './ColumnsStep';
import { DoneStep, SavingStep } from './OutcomeSteps';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const flow = useImportFlow();
  const { step } = flow;
  switch (step.name) {
    case 'start':
      return <StartStep flow={flow} />;
    case 'columns':
      return <ColumnsStep flow={flow} columns={step.columns} />;
    case 'questions':
      return <QuestionsStep flow={flow} reply={step.reply} />;
    case 'preview':
      return <PreviewStep flow={flow} result={step.result} choices={step.options.exercises} />;
    case 'saving':
      return <SavingStep flow={flow} total={step.result.added} />;
    case 'done':
      return <DoneStep flow={flow} result={step.result} />;
  }
}
