import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';

interface ArrivalCardProps {
  trailing: ReactNode;
  onDone: () => void;
}

/** The content of the bottom panel at the destination. */
export function ArrivalCard({ trailing, onDone }: ArrivalCardProps): ReactElement {
  const { t } = useTranslation(['guidance', 'common']);
  const destinationName = useGuidance((state) => state.trip?.plan.destination.name);

  return (
    <>
      <View style={styles.header}>
        <Card color="successContainer" style={styles.icon}>
          <Icon name="flag-checkered" size={28} color="success" />
        </Card>
        <View style={styles.texts}>
          <Text role="heading" variant="sheetTitle">
            {t('arrival.title')}
          </Text>
          <Text color="onSurfaceVariant" numberOfLines={3}>
            {destinationName}
          </Text>
        </View>
        {trailing}
      </View>
      <Button label={t('common:actions.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  icon: { padding: 14, borderRadius: radius.full },
  texts: { flex: 1 },
});
