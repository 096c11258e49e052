import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddressForm } from '@/components/auth/AddressForm';
import { SignInHero } from '@/components/auth/SignInHero';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { SignInChannel } from '@/domain/auth/signInAddress';
import type { AuthScreenProps } from '@/navigation/types';

const CHANNELS: SignInChannel[] = ['phone', 'email'];

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();
  const [channel, setChannel] = useState<SignInChannel>('phone');

  return (
    <Screen>
      <ScrollContent style={{ marginTop: top }}>
        <SignInHero />
        <View style={styles.form}>
          <SegmentedControl
            label={t('channel')}
            options={CHANNELS.map((value) => ({ value, label: t(`${value}.segment`) }))}
            value={channel}
            onChange={setChannel}
          />
          <AddressForm
            channel={channel}
            onCodeSent={(address) => navigation.navigate('VerifyCode', { address })}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingTop: spacing.md },
});
