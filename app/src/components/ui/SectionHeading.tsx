import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme';
import { type Action, Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** The colour of a dot before the title. */
  dot?: string;
  /** A count or total at the right. */
  detail?: string;
  action?: Action;
}

export function SectionHeading({ title, dot, detail, action }: SectionHeadingProps) {
  return (
    <Row style={styles.heading}>
      {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      <Text role="heading" aria-level={2} variant="eyebrow" grow style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
      {action && (
        <Button
          compact
          variant="quiet"
          title={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.md },
  title: { fontSize: 12 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
  // The button keeps its full target without making the heading taller.
  action: { marginVertical: -space.md, marginRight: -space.sm },
});
