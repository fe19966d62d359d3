import { useTranslation } from 'react-i18next';
import { WeightTile } from '../../components/body/WeightTile';
import { RelinkNotice } from '../../components/devices/RelinkNotice';
import { VolumeTile } from '../../components/history/VolumeTile';
import { WeeklyStrip } from '../../components/history/WeeklyStrip';
import { NextWorkoutCard } from '../../components/logger/NextWorkoutCard';
import { LatestMessageCard } from '../../components/messages/LatestMessageCard';
import { NutritionTodayCard } from '../../components/nutrition/NutritionTodayCard';
import { Pane } from '../../components/Pane';
import { NotificationsNotice } from '../../components/schedule/NotificationsNotice';
import { TodaySchedule } from '../../components/schedule/TodaySchedule';
import { TabScreen } from '../../components/Screen';
import { SideBySide } from '../../components/SideBySide';
import { WhenLoaded } from '../../components/sync';
import { useUser } from '../../store/hooks';
import { useClock } from '../../utils/useClock';

function readPartOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen() {
  const { t } = useTranslation();
  const [name = ''] = useUser().displayName.split(' ');
  const partOfDay = useClock(readPartOfDay, 60_000);
  return (
    <TabScreen
      scroll={false}
      eyebrow={t(`today.greeting.${partOfDay}`, { name })}
      title={t('common.today')}
    >
      <Pane>
        <WhenLoaded recentOnly>
          <RelinkNotice />
          <NextWorkoutCard />
          <TodaySchedule />
          <NotificationsNotice />
          <SideBySide>
            <WeightTile />
            <VolumeTile />
          </SideBySide>
          <NutritionTodayCard />
          <LatestMessageCard />
          <WeeklyStrip />
        </WhenLoaded>
      </Pane>
    </TabScreen>
  );
}
