import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  title: string;
  detail?: string;
  previousLabel: string;
  nextLabel: string;
  /** Left out at the end of the range, which disables that arrow. */
  onPrevious?: () => void;
  onNext?: () => void;
  onPressTitle?: () => void;
}

/** Steps through days, weeks or months. */
export function Stepper({
  title,
  detail,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  onPressTitle,
}: StepperProps) {
  const texts = (
    <>
      <Text variant="heading" align="center" aria-live="polite">
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" align="center">
          {detail}
        </Text>
      ) : null}
    </>
  );
  return (
    <Row>
      <IconButton
        icon="chevronLeft"
        variant="raised"
        label={previousLabel}
        onPress={onPrevious}
        disabled={!onPrevious}
      />
      {onPressTitle ? (
        <Touchable onPress={onPressTitle} style={styles.middle}>
          {texts}
        </Touchable>
      ) : (
        <View style={styles.middle}>{texts}</View>
      )}
      <IconButton
        icon="chevronRight"
        variant="raised"
        label={nextLabel}
        onPress={onNext}
        disabled={!onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center' } });
