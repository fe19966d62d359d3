import { useRoute } from '@react-navigation/native';
import { type ComponentType, useState } from 'react';
import { PaneSlot } from './PaneSlot';
import { TabScreen } from './Screen';
import { type Choice, Segmented, Toolbar } from './ui';

type PaneChoice = Choice<string> & { Body: ComponentType };

interface PanedTabScreenProps {
  title: string;
  eyebrow: string;
  panes: readonly [PaneChoice, ...PaneChoice[]];
}

function Panes({ title, panes }: Omit<PanedTabScreenProps, 'eyebrow'>) {
  const params: { pane?: string } | undefined = useRoute().params;
  // Kept out of the route, since a change of parameters redraws every navigator.
  const [tapped, setTapped] = useState({ pane: params?.pane, since: params });
  const chosen = tapped.since === params ? tapped.pane : params?.pane;
  const { value } = panes.find(pane => pane.value === chosen) ?? panes[0];
  return (
    <>
      <Toolbar>
        <Segmented
          label={title}
          options={panes}
          value={value}
          onChange={pane => setTapped({ pane, since: params })}
        />
      </Toolbar>
      {panes.map(pane => (
        <PaneSlot key={pane.value} Body={pane.Body} isShown={pane.value === value} />
      ))}
    </>
  );
}

/** A tab of several panes. It shows the one last tapped, or since asked for by `openTab`. */
export function PanedTabScreen({ title, eyebrow, panes }: PanedTabScreenProps) {
  return (
    <TabScreen scroll={false} title={title} eyebrow={eyebrow}>
      <Panes title={title} panes={panes} />
    </TabScreen>
  );
}
