import { chunk, METRIC_KEYS, type MetricKey } from '@coachfit/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { BelowTheFold } from '../../components/BelowTheFold';
import { BodyFigures } from '../../components/body/BodyFigures';
import { MetricCard } from '../../components/body/MetricCard';
import { ReadingSheet } from '../../components/body/ReadingSheet';
import { Pane } from '../../components/Pane';
import { SideBySide } from '../../components/SideBySide';
import { WhenLoaded } from '../../components/sync';
import { EmptyState, FloatingAddButton, ListCard, ListRow } from '../../components/ui';
import { useAppNavigation } from '../../navigation/navigate';
import { type MetricHistories, selectMetricHistories } from '../../store/body/selectors';
import { useAppSelector, useIsCoach } from '../../store/hooks';

const ROWS_IN_VIEW = 3;

function Overview({ histories }: { histories: MetricHistories }) {
  const isUnused = (key: MetricKey) => Number(histories[key].points.length === 0);
  const others = METRIC_KEYS.filter(key => key !== 'weight_kg').sort(
    (a, b) => isUnused(a) - isUnused(b),
  );
  const rows = chunk(others, 2).map(pair => (
    <SideBySide key={pair.join()}>
      {pair.map(key => (
        <MetricCard key={key} metricKey={key} />
      ))}
    </SideBySide>
  ));
  return (
    <>
      <MetricCard metricKey="weight_kg" look="hero" />
      {rows.slice(0, ROWS_IN_VIEW)}
      <BelowTheFold>
        {rows.slice(ROWS_IN_VIEW)}
        <BodyFigures histories={histories} />
      </BelowTheFold>
    </>
  );
}

function Measurements() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCoach = useIsCoach();
  const histories = useAppSelector(selectMetricHistories, shallowEqual);
  const [adding, setAdding] = useState(false);
  const add = { label: t('body.add'), onPress: () => setAdding(true) };
  const hasAny = METRIC_KEYS.some(key => histories[key].points.length > 0);
  return (
    <>
      <Pane floating={hasAny && <FloatingAddButton {...add} />}>
        {hasAny ? (
          <Overview histories={histories} />
        ) : (
          <EmptyState
            icon="scale"
            title={t('body.emptyTitle')}
            message={t(isCoach ? 'body.emptyForCoach' : 'body.emptyMessage')}
            action={add}
          />
        )}
        {(hasAny || !isCoach) && (
          <BelowTheFold>
            <ListCard>
              {hasAny && (
                <ListRow
                  icon="compare"
                  title={t('body.compare.title')}
                  detail={t('body.compare.detail')}
                  onPress={() => navigation.navigate('CompareDates')}
                />
              )}
              {!isCoach && (
                <ListRow
                  icon="download"
                  title={t('body.import')}
                  detail={t('body.importDetail')}
                  onPress={() => navigation.navigate('Import')}
                />
              )}
            </ListCard>
          </BelowTheFold>
        )}
      </Pane>
      <ReadingSheet visible={adding} onClose={() => setAdding(false)} />
    </>
  );
}

/** The Measurements part of the Progress tab and of client detail. It scrolls itself. */
export function MeasurementsPane() {
  return (
    <WhenLoaded>
      <Measurements />
    </WhenLoaded>
  );
}
