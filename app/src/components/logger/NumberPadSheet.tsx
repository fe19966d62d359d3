import {
  asClockText,
  inputLimit,
  inputUnit,
  readInput,
  type SetInput,
  shownInput,
} from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { haptics } from '../../services/haptics';
import { useUnitSystem } from '../../store/hooks';
import { palette, radius, textStyles } from '../../theme';
import { formatClock, formatNumber, toInputText } from '../../utils/format';
import { Button, Icon, Row, Sheet, Stack, Text, TextField, Touchable } from '../ui';

const DIGIT_ROWS = [
  ['7', '8', '9'],
  ['4', '5', '6'],
  ['1', '2', '3'],
];
const CORNER_KEYS = { loadKg: '.', distanceM: '.', seconds: '00', reps: null };
const MOST_CHARACTERS = 9;

interface NumberPadProps {
  input: SetInput;
  name: string;
  value: number | null;
  onConfirm: (value: number | null) => void;
  onClose: () => void;
}

function NumberPad({ input, name, value, onConfirm, onClose }: NumberPadProps) {
  const { t } = useTranslation();
  const system = useUnitSystem();
  const isClock = input === 'seconds';
  const unit = inputUnit(input, system);
  const unitName = unit ? t(`common.units.${unit}`) : undefined;
  // Null until the first key, which replaces the value.
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const format = isClock ? formatClock : toInputText;
  const text = typed ?? (value === null ? '' : format(shownInput(input, value, system)));

  function change(next: string) {
    setTyped(isClock ? asClockText(next) : next);
    setError(undefined);
  }

  function press(next: string) {
    haptics.light();
    if (next.length <= MOST_CHARACTERS) change(next);
  }

  function confirm() {
    const reading = typed === null ? { value } : readInput(input, typed, value, system);
    if ('value' in reading) {
      onConfirm(reading.value);
      onClose();
    } else if (reading.problem === 'unreadable') {
      setError(t(isClock ? 'logger.input.unreadableClock' : 'common.form.numberUnreadable'));
    } else {
      const most = formatNumber(inputLimit(input, system), 1);
      setError(t(`logger.input.outOfRange.${input}`, { most, unit: unitName ?? '' }));
    }
  }

  const drawKey = (key: string | null) => (
    <Touchable
      key={key}
      aria-hidden={key === null}
      label={key === '.' ? t('logger.input.point') : undefined}
      disabled={key === null || (key === '.' && /[.,]/.test(typed ?? ''))}
      onPress={() => press((typed ?? '') + key)}
      style={[styles.key, key !== null && styles.face]}
    >
      <Text variant="figure">{key}</Text>
    </Touchable>
  );

  return (
    <>
      {/* A real field, for screen readers and hardware keyboards. It raises no keyboard itself. */}
      <TextField
        large
        hideLabel
        autoFocus
        selectTextOnFocus
        inputMode="none"
        label={name}
        unit={isClock ? t('logger.input.clock') : unitName}
        hint={isClock ? t('logger.input.clockHelp') : undefined}
        value={text}
        error={error}
        onChange={change}
        onSubmitEditing={confirm}
        style={styles.readout}
      />
      <Stack gap="sm">
        {DIGIT_ROWS.map(row => (
          <Row key={row[0]}>{row.map(drawKey)}</Row>
        ))}
        <Row>
          {[CORNER_KEYS[input], '0'].map(drawKey)}
          <Touchable
            label={t('logger.input.backspace')}
            onPress={() => press(text.slice(0, -1))}
            style={[styles.key, styles.face]}
          >
            <Icon name="backspace" size={24} tone="plain" />
          </Touchable>
        </Row>
      </Stack>
      <Row>
        <Button grow variant="neutral" title={t('common.clear')} onPress={() => press('')} />
        <Button title={t('logger.input.confirm')} onPress={confirm} style={styles.confirm} />
      </Row>
    </>
  );
}

export function NumberPadSheet({ eyebrow, ...pad }: NumberPadProps & { eyebrow: string }) {
  return (
    <Sheet visible eyebrow={eyebrow} title={pad.name} onClose={pad.onClose}>
      <NumberPad {...pad} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: { ...textStyles.display, textAlign: 'center' },
  key: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  face: { borderRadius: radius.card, backgroundColor: palette.track },
  confirm: { flex: 2 },
});
