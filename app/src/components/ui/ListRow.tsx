import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { Icon, type IconName } from '../icons';
import { useIsCramped } from '../useIsCramped';
import { Card } from './Card';
import { Divider, Row } from './Layout';
import { IconDisc } from './Marks';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEAST_TEXT_WIDTH = 104;

interface ListRowProps {
  title: string;
  detail?: string;
  /** Drawn on a disc at the left, unless `leading` is given or large text needs the room. */
  icon?: IconName;
  leading?: ReactNode;
  /** Colours the icon; `danger` colours the title too. */
  tone?: Tone;
  value?: string;
  /** Something to read at the right, such as a chip or a sparkline. */
  trailing?: ReactNode;
  /** A control at the right, kept outside the row's own button. */
  control?: ReactNode;
  /** On by default for a row that can be pressed and has no control. */
  chevron?: boolean;
  onPress?: () => void;
  label?: string;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  tone = 'mint',
  value,
  trailing,
  control,
  onPress,
  chevron = Boolean(onPress) && !control,
  label,
  disabled,
  testID,
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const content = (
    <>
      {leading ?? (icon && !isCramped && <IconDisc icon={icon} tone={tone} />)}
      {/* What trails drops under the words instead of squeezing them. */}
      <Row grow wrap gap="none" style={styles.middle}>
        <View style={[styles.texts, { flexBasis: LEAST_TEXT_WIDTH * fontScale }]}>
          <Text tone={tone === 'danger' ? tone : 'plain'} style={styles.title}>
            {title}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        {value ? (
          <Text tone="soft" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </Row>
      {chevron && <Icon name="chevronRight" size={16} tone="muted" />}
    </>
  );
  return (
    <Row testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} label={label} disabled={disabled} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control}
    </Row>
  );
}

/** A card of rows with a rule between each pair. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card padding="none" gap="none" style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md - 2,
  },
  middle: { columnGap: space.md, rowGap: space.xs },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  title: { fontWeight: '600' },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  card: { paddingHorizontal: space.lg, paddingVertical: 2 },
});
