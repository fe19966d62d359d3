import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { palette } from '../../../theme';
import { formatDay, formatTimeOfDay } from '../../../utils/format';
import { Icon } from '../../icons';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { MomentInputProps } from './DateField';
import { fieldBox } from './FieldFrame';

// The pickers work in the device's zone. Noon is safe from every daylight-saving change.
const MODES = {
  date: {
    icon: 'calendar',
    prompt: 'common.form.chooseDate',
    pattern: 'yyyy-MM-dd',
    toDate: (day: string) => parseISO(`${day}T12:00`),
    show: (day: string) => formatDay(day, 'dated'),
  },
  time: {
    icon: 'clock',
    prompt: 'common.form.chooseTime',
    pattern: 'HH:mm',
    toDate: (time: string) => parseISO(`2000-01-01T${time}`),
    show: formatTimeOfDay,
  },
} as const;

/** Opens Android's own dialog, or iOS's picker in a sheet. */
export function MomentInput({ mode, label, error, value, onChange, min, max }: MomentInputProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date | null>(null);
  const { icon, prompt, pattern, toDate, show } = MODES[mode];
  const shown = value ? show(value) : t(prompt);
  const limits = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59:59`) : undefined,
  };

  const withinLimits = (text: string) => (min && text < min ? min : max && text > max ? max : text);
  const choose = (date: Date) => {
    setDraft(null);
    onChange(lightFormat(date, pattern));
  };
  const open = () => {
    Keyboard.dismiss();
    const start = toDate(withinLimits(value || lightFormat(new Date(), pattern)));
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        ...limits,
        onValueChange: (_, date) => choose(date),
      });
    } else setDraft(start);
  };

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[fieldBox(draft !== null, error), styles.box]}
      >
        <Text grow tone={value ? 'plain' : 'muted'}>
          {shown}
        </Text>
        <Icon name={icon} tone="muted" />
      </Touchable>
      {draft && (
        <Sheet visible contentDrags title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            {...limits}
            onValueChange={(_, date) => setDraft(date)}
            themeVariant="dark"
            accentColor={palette.mint}
            style={styles.picker}
          />
          <Button title={t('common.done')} onPress={() => choose(draft)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 }, picker: { alignSelf: 'center' } });
