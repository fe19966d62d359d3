import { ChipGroup, type ChoicesProps, type ChoiceValue, Segmented } from '../Choices';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface ChoiceFieldProps<Value extends ChoiceValue> extends FieldFrameProps, ChoicesProps<Value> {
  /** Pills by default; `segmented` suits two or three short options. */
  look?: 'wrap' | 'fill' | 'segmented';
}

export function ChoiceField<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  look = 'wrap',
  ...frame
}: ChoiceFieldProps<Value>) {
  const choices = { label: frame.label, options, value, onChange };
  return (
    <FieldFrame {...frame}>
      {look === 'segmented' ? <Segmented {...choices} /> : <ChipGroup {...choices} flow={look} />}
    </FieldFrame>
  );
}
