import {
  type Exercise,
  inputsOf,
  inputUnit,
  type SetInput,
  type SetValues,
  shownInput,
  stepInput,
} from '@coachfit/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { useUnitSystem } from '../../store/hooks';
import { palette, radius, space, textStyles } from '../../theme';
import { formatClock, formatNumber, withUnit } from '../../utils/format';
import { IconButton, Row, Text, Touchable } from '../ui';
import { NumberPadSheet } from './NumberPadSheet';

interface SetInputsProps {
  exercise: Exercise;
  values: SetValues;
  onChange: (changes: Partial<SetValues>) => void;
}

interface InputWellProps extends Omit<SetInputsProps, 'values'> {
  input: SetInput;
  value: number | null;
}

const InputWell = memo(function Well({ exercise, input, value, onChange }: InputWellProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const [isPadOpen, setIsPadOpen] = useState(false);

  const name = t(
    `logger.input.names.${input === 'loadKg' && exercise.isAssisted ? 'help' : input}`,
  );
  const unit = inputUnit(input, system);
  const unitName = unit ? t(`common.units.${unit}`) : '';
  const shown = shownInput(input, value ?? 0, system);
  const text = input === 'seconds' ? formatClock(shown) : formatNumber(shown, 2);
  const spoken = value === null ? t('logger.input.notSet') : withUnit(text, unitName).trim();

  function step(direction: 1 | -1) {
    haptics.light();
    onChange({ [input]: stepInput(input, value, direction, system) });
  }

  return (
    <Row gap="none" style={styles.well}>
      <Touchable
        label={t('logger.input.value', { name, value: spoken })}
        onPress={() => setIsPadOpen(true)}
        style={styles.value}
      >
        <Text variant="eyebrow">{name}</Text>
        {value === null ? (
          <Text variant="value" tone="muted" style={styles.blank}>
            {spoken}
          </Text>
        ) : (
          <Text variant="figure">
            {text}
            {unit && <Text variant="label" tone="muted" style={styles.unit}>{` ${unitName}`}</Text>}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="minus"
        variant="raised"
        label={t('logger.input.less', { name })}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="plus"
        variant="tinted"
        label={t('logger.input.more', { name })}
        onPress={() => step(1)}
      />
      {isPadOpen && (
        <NumberPadSheet
          eyebrow={exercise.name}
          input={input}
          name={name}
          value={value}
          onConfirm={entered => onChange({ [input]: entered })}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </Row>
  );
});

/** A well for each value of a set: tap it to type, or step it up and down. */
export function SetInputs({ values, without, ...props }: SetInputsProps & { without?: SetInput }) {
  return inputsOf(props.exercise)
    .filter(input => input !== without)
    .map(input => <InputWell key={input} input={input} value={values[input]} {...props} />);
}

const styles = StyleSheet.create({
  well: { padding: space.xs, borderRadius: radius.button, backgroundColor: palette.page },
  value: { flex: 1, justifyContent: 'center', paddingLeft: space.sm },
  blank: { lineHeight: textStyles.figure.lineHeight },
  // A nested line height would replace the figure's own on a phone and clip it.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
