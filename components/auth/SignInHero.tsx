import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import signInImage from '@/assets/sign-in.jpg';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function SignInHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { illustrationShade, transparent } = useTheme().colors;
  return (
    <Card color="primary" style={styles.hero}>
      <Image source={signInImage} contentFit="cover" contentPosition="top" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[transparent, illustrationShade]} locations={[0, 0.5]} style={styles.shade} />
      <View style={styles.brand}>
        <BrandMark size={34} />
        <Text role="heading" variant="sheetTitle" color="onMedia">
          {t('common:appName')}
        </Text>
      </View>
      <Text variant="pageTitle" color="onMedia">
        {t('tagline')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'space-between',
    padding: spacing.xl,
    borderRadius: radius.sheet,
  },
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 180 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
