import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/navigate';
import { SyncBanner } from './sync/SyncBanner';
import { IconButton, Page, type PageProps } from './ui';

/** A screen opened from another: a back button, and the state of the connection. */
export function Screen({ banner, ...page }: PageProps) {
  const navigation = useAppNavigation();
  return (
    <Page
      onBack={() => navigation.goBack()}
      banner={
        <>
          <SyncBanner />
          {banner}
        </>
      }
      {...page}
    />
  );
}

/** The first screen of a tab: a large title, with Community and Settings beside it. */
export function TabScreen({ actions, ...page }: PageProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      onBack={undefined}
      actions={
        <>
          {actions}
          <IconButton
            icon="community"
            variant="raised"
            label={t('shell.community')}
            onPress={() => navigation.navigate('Community')}
          />
          <IconButton
            icon="settings"
            variant="raised"
            label={t('shell.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      {...page}
    />
  );
}
