import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { TabScreen } from './Screen';
import { type Choice, Segmented } from './ui';

type PaneChoice = Choice<string> & { Body: ComponentType };

interface PanedTabScreenProps {
  title: string;
  eyebrow: string;
  panes: readonly [PaneChoice, ...PaneChoice[]];
}

/** A tab of several panes. The choice is a route parameter, so `openTab` can make it too. */
export function PanedTabScreen({ title, eyebrow, panes }: PanedTabScreenProps) {
  const navigation = useNavigation<NativeStackNavigationProp<{ Home: { pane: string } }>>();
  const params: { pane?: string } | undefined = useRoute().params;
  const { value, Body } = panes.find(pane => pane.value === params?.pane) ?? panes[0];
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
          onChange={pane => navigation.setParams({ pane })}
        />
      }
    >
      <Body />
    </TabScreen>
  );
}
