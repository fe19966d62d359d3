import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  endRest,
  extendRest,
  type Rest,
  REST_EXTENSION_SECONDS,
  selectRest,
} from '../../store/logger/timers';
import { palette, space, tint } from '../../theme';
import { formatClock } from '../../utils/format';
import { Button, columnStyle, IconDisc, ProgressBar, Row, showError, Stack, Text } from '../ui';
import { useIsCramped } from '../useIsCramped';
import { useRestLeft } from './Clocks';

function Countdown({ rest }: { rest: Rest }) {
  return (
    <Text role="timer" variant="figure" testID="rest-left">
      {formatClock(useRestLeft(rest))}
    </Text>
  );
}

function DrainingBar({ rest }: { rest: Rest }) {
  const { t } = useTranslation();
  const left = useRestLeft(rest);
  return (
    <ProgressBar
      height={3}
      color={palette.yellow}
      label={t('logger.rest.left')}
      percent={(100 * left) / rest.seconds}
    />
  );
}

export function RestBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const rest = useAppSelector(selectRest);
  const isCramped = useIsCramped();
  if (!rest) return null;
  const seconds = REST_EXTENSION_SECONDS;
  return (
    <View style={styles.banner}>
      <Row wrap style={[columnStyle, styles.row]}>
        {!isCramped && <IconDisc icon="timer" tone="yellow" size={34} />}
        <Stack gap="none" style={styles.countdown}>
          <Text variant="eyebrow" tone="yellow">
            {t('logger.rest.name')}
          </Text>
          <Countdown rest={rest} />
        </Stack>
        <Button
          compact
          variant="neutral"
          title={t('logger.rest.extend', { seconds })}
          label={t('logger.rest.extendLabel', { seconds })}
          onPress={() => dispatch(extendRest()).catch(showError)}
        />
        <Button
          compact
          title={t('logger.rest.skip')}
          label={t('logger.rest.skipLabel')}
          onPress={() => dispatch(endRest()).catch(showError)}
          style={styles.skip}
        />
      </Row>
      <DrainingBar rest={rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: tint(palette.yellow, 0.1) },
  row: { paddingVertical: space.sm - 2 },
  countdown: { flexGrow: 1 },
  skip: { backgroundColor: palette.yellow },
});
