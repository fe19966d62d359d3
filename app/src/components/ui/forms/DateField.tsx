import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { MomentInput } from './MomentInput';

interface MomentFieldProps extends FieldFrameProps {
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time, or empty. */
  value: string;
  onChange: (value: string) => void;
  /** Offers a button that empties an optional field. */
  clearable?: boolean;
}

/** The pickers keep to these, but a browser lets any day be typed: check them in the schema too. */
interface DayLimits {
  min?: string;
  max?: string;
}

export interface MomentInputProps
  extends DayLimits, Pick<MomentFieldProps, 'label' | 'error' | 'value' | 'onChange'> {
  mode: 'date' | 'time';
}

function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  clearable,
  ...frame
}: MomentFieldProps & MomentInputProps) {
  const { t } = useTranslation();
  const { label, error } = frame;
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <MomentInput {...{ mode, label, error, value, onChange, min, max }} />
        {clearable && value !== '' && (
          <IconButton
            icon="close"
            label={t('common.form.clearField', { label })}
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

export const DateField = (field: MomentFieldProps & DayLimits) => (
  <MomentField mode="date" {...field} />
);

export const TimeField = (field: MomentFieldProps) => <MomentField mode="time" {...field} />;
