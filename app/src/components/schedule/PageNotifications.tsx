import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pageNotifications } from '../../services/pageNotifications';
import { layout, palette } from '../../theme';
import { IconButton, ListRow } from '../ui';

/** Sits above every screen, and stays until it is opened or dismissed. The latest comes first. */
export function PageNotifications() {
  const { t } = useTranslation();
  const latest = useSyncExternalStore(pageNotifications.subscribe, pageNotifications.read).at(-1);
  if (!latest) return null;
  return (
    <View role="alert" style={styles.bar}>
      <ListRow
        icon="bell"
        title={latest.title}
        detail={latest.body}
        onPress={latest.open}
        control={
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.dismiss')}
            onPress={() => pageNotifications.remove(latest.id)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: layout.gutter,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
    backgroundColor: palette.raised,
  },
});
