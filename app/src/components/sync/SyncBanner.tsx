import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateMessage } from '../../locales';
import { useAppDispatch, useAppSelector, useIsCoach } from '../../store/hooks';
import { selectRefusedEdits } from '../../store/records/selectors';
import { selectReach, selectSyncProblem } from '../../store/sync/connectionSlice';
import { retryConnection } from '../../store/sync/retryConnection';
import { palette, space, tint } from '../../theme';
import { type Action, Button, columnStyle, Icon, type IconName, Row, showError, Text } from '../ui';
import { RefusedEditsSheet } from './RefusedEditsSheet';

interface BarProps {
  icon: IconName;
  tone: 'slate' | 'amber';
  title: string;
  detail?: string;
  action?: Action;
}

function Bar({ icon, tone, title, detail, action }: BarProps) {
  return (
    <View style={[styles.bar, { backgroundColor: tint(palette[tone], 0.12) }]}>
      <Row style={[columnStyle, styles.content]}>
        <Icon name={icon} size={16} tone={tone} />
        <Row wrap grow role="status" style={styles.texts}>
          <Text variant="label">{title}</Text>
          {detail ? (
            <Text variant="detail" tone="soft">
              {detail}
            </Text>
          ) : null}
        </Row>
        {action && <Button compact variant="quiet" title={action.label} onPress={action.onPress} />}
      </Row>
    </View>
  );
}

function ConnectionBar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCoach = useIsCoach();
  const reach = useAppSelector(selectReach);
  const problem = useAppSelector(selectSyncProblem);
  const retry = {
    label: t('common.retry'),
    onPress: () => void dispatch(retryConnection()).catch(showError),
  };

  if (reach === 'offline') {
    const detail = t(isCoach ? 'shell.offlineCoach' : 'shell.offlinePatient');
    return <Bar icon="offline" tone="slate" title={t('shell.offline')} detail={detail} />;
  }
  if (reach === 'slow') {
    const detail = t('shell.slow');
    return (
      <Bar icon="offline" tone="slate" title={t('shell.offline')} detail={detail} action={retry} />
    );
  }
  if (problem === null) return null;
  const detail = translateMessage(problem);
  return (
    <Bar icon="warning" tone="amber" title={t('shell.notSynced')} detail={detail} action={retry} />
  );
}

function RefusedEditsBar() {
  const { t } = useTranslation();
  const count = useAppSelector(state => selectRefusedEdits(state).length);
  const [reviewing, setReviewing] = useState(false);
  if (count === 0 && reviewing) setReviewing(false);
  if (count === 0) return null;
  return (
    <>
      <Bar
        icon="warning"
        tone="amber"
        title={t('shell.refused.count', { count })}
        action={{ label: t('shell.refused.review'), onPress: () => setReviewing(true) }}
      />
      {reviewing && <RefusedEditsSheet onClose={() => setReviewing(false)} />}
    </>
  );
}

/** Under every header: the Offline bar, a sync that failed, and edits that the server refused. */
export function SyncBanner() {
  return (
    <>
      <ConnectionBar />
      <RefusedEditsBar />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginBottom: space.sm },
  content: { paddingHorizontal: space.lg },
  texts: { paddingVertical: space.sm, rowGap: 0 },
});
