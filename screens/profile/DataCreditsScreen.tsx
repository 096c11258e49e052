import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useToast } from '@/contexts/ToastContext';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';

const SOURCES = [
  { name: 'openStreetMap', icon: 'earth', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'mapbox', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps/' },
  { name: 'valhalla', icon: 'routes', url: 'https://github.com/valhalla/valhalla' },
  { name: 'motis', icon: 'bus', url: 'https://github.com/motis-project/motis' },
] as const;

export function DataCreditsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { showError } = useToast();
  const { scrollOffset, scrollProps } = useScreenScroll();

  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} scrollOffset={scrollOffset} />
      <ScrollContent {...scrollProps}>
        <ListSection>
          {SOURCES.map(({ name, icon, url }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`credits.${name}.title`)}
              subtitle={t(`credits.${name}.description`)}
              trailing={<Icon name="open-in-new" size={18} color="onSurfaceVariant" />}
              onPress={() => void openURL(url).catch(showError)}
            />
          ))}
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
