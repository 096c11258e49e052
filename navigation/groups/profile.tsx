import { Stack } from '@/navigation/stack';
import { DataCreditsScreen } from '@/screens/profile/DataCreditsScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { PermissionsScreen } from '@/screens/profile/PermissionsScreen';

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
