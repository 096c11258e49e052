import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ChatPickerSheet } from '@/components/chats/ChatPickerSheet';
import { Button } from '@/components/ui/Button';
import type { Route } from '@/domain/routing/route';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { useStartTeam } from '@/lib/hooks/team/useEnterTeam';

interface StartWithTeamButtonProps {
  /** Null disables the button. */
  route: Route | null;
  plan: RoutePlan;
  isRecording: boolean;
  /** Without it, the user picks a chat. */
  chatId?: string;
  style?: StyleProp<ViewStyle>;
}

export function StartWithTeamButton({
  route,
  plan,
  isRecording,
  chatId,
  style,
}: StartWithTeamButtonProps): ReactElement {
  const { t } = useTranslation('team');
  const start = useStartTeam();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function startTeam(teamChatId: string): void {
    if (route) start.mutate({ chatId: teamChatId, trip: { route, plan, isRecording } });
  }

  return (
    <>
      <Button
        variant={chatId === undefined ? 'tonal' : 'accent'}
        icon="account-group"
        label={t('startWithTeam')}
        isBusy={start.isPending}
        isDisabled={route === null}
        onPress={() => (chatId === undefined ? setIsPickerOpen(true) : startTeam(chatId))}
        style={style}
      />
      <ChatPickerSheet
        isOpen={isPickerOpen}
        title={t('pickTeam')}
        onSelect={(chat) => startTeam(chat.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
