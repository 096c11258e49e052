import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import type { PushTarget } from '@/domain/push/pushPayload';
import { useOpenGuideRequest } from '@/lib/hooks/sharing/useOpenGuideRequest';
import { useMainNavigation } from '@/navigation/useMainNavigation';

function useOpenTappedNotification(): void {
  const { push } = useSessionServices();
  const navigation = useMainNavigation();
  const openGuideRequest = useOpenGuideRequest();

  const openTarget = useEffectEvent((target: PushTarget) => {
    switch (target.kind) {
      case 'chat':
      case 'team':
        return navigation.navigate('Chat', { chatId: target.chatId });
      case 'friendRequests':
        return navigation.navigate('Friends');
      case 'groupInvite':
        return navigation.navigate('Invitations');
      case 'guideRequest':
        return openGuideRequest(target.requestId);
    }
  });

  useEffect(() => push.subscribeToOpenedTargets((target) => openTarget(target)), [push]);
}

/** Requests the permission once the user has a chat or a sent request, and so can receive a notification. */
function useNotificationPermissionRequest(): void {
  const { deviceStatus, errorReporter } = useAppServices();
  const { push, friends, chats } = useSessionServices();
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const hasSentRequest = useStore(friends.store, (state) => state.requestRecipientIds.length > 0);
  const hasChat = useStore(chats.store, (state) => Boolean(state.chats?.length));
  const shouldRequest = isForeground && (hasSentRequest || hasChat);

  useEffect(() => {
    if (shouldRequest) push.requestPermissionOnce().catch(errorReporter.reportError);
  }, [errorReporter, push, shouldRequest]);
}

/** Call it inside the main stack: a tap that launched the app is then opened once its screen can be shown. */
export function usePushNotifications(): void {
  useOpenTappedNotification();
  useNotificationPermissionRequest();
}
