import { useRoute } from '@react-navigation/native';
import { type ComponentType, useState } from 'react';
import { TabScreen } from './Screen';
import { type Choice, Segmented } from './ui';

type PaneChoice = Choice<string> & { Body: ComponentType };

interface PanedTabScreenProps {
  title: string;
  eyebrow: string;
  panes: readonly [PaneChoice, ...PaneChoice[]];
}

/** A tab of several panes. It shows the one last tapped, or since asked for by `openTab`. */
export function PanedTabScreen({ title, eyebrow, panes }: PanedTabScreenProps) {
  const params: { pane?: string } | undefined = useRoute().params;
  // Kept out of the route, since a change of parameters redraws every navigator.
  const [tapped, setTapped] = useState({ pane: params?.pane, since: params });
  const chosen = tapped.since === params ? tapped.pane : params?.pane;
  const { value, Body } = panes.find(pane => pane.value === chosen) ?? panes[0];
  return (
    <TabScreen
      scroll={false}
      title={title}
      eyebrow={eyebrow}
      toolbar={
        <Segmented
          label={title}
          options={panes}
          value={value}
          onChange={pane => setTapped({ pane, since: params })}
        />
      }
    >
      <Body />
    </TabScreen>
  );
}
