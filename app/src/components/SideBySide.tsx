import { Children, type ReactNode } from 'react';
import { Row, Stack } from './ui';
import { useIsCramped } from './useIsCramped';

/** Children that `grow` to share a row. With large text, each gets a row of its own. */
export function SideBySide({ children }: { children: ReactNode }) {
  return useIsCramped() ? (
    <Stack>{Children.map(children, child => child && <Row>{child}</Row>)}</Stack>
  ) : (
    <Row gap="md" align="stretch">
      {children}
    </Row>
  );
}
