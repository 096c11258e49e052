import { Fragment, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatPickerSheet } from '@/components/chats/ChatPickerSheet';
import { GuidanceView } from '@/components/guidance/GuidanceView';
import { GuideNotice } from '@/components/sharing/GuideNotice';
import { ChatStrip } from '@/components/team/talk/ChatStrip';
import { QuickReplies } from '@/components/team/talk/QuickReplies';
import { TeamCamera, TeamLayers } from '@/components/team/TeamLayers';
import { TeamListButton } from '@/components/team/TeamListButton';
import { TeamPanel } from '@/components/team/TeamPanel';
import { TeamPill } from '@/components/team/TeamPill';
import { RecordingIndicator } from '@/components/tracks/RecordingIndicator';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { NAVIGATION_TOUCH_TARGET } from '@/constants/theme';
import { useEndTrip } from '@/lib/hooks/guidance/useGuidance';
import { useAnnounceTeamAlerts } from '@/lib/hooks/team/useAnnounceTeamAlerts';
import { useAttachedChat } from '@/lib/hooks/team/useAttachedChat';
import { useConfirmTeamExit } from '@/lib/hooks/team/useConfirmTeamExit';
import { useTeamSession } from '@/lib/hooks/team/useTeam';

/** Navigation, with the team and the chat if the trip has them. */
export function GuidanceScreen(): ReactElement {
  const { t } = useTranslation('team');
  const session = useTeamSession();
  const { chatId, attachChat } = useAttachedChat();
  const confirmTeamExit = useConfirmTeamExit();
  const endTrip = useEndTrip();
  const [teamView, setTeamView] = useState<'map' | 'list' | null>(null);
  const [isChatPickerOpen, setIsChatPickerOpen] = useState(false);
  const closeTeamView = useCallback(() => setTeamView(null), []);
  useAnnounceTeamAlerts();
  if (!session && teamView) closeTeamView();

  async function handleEnd(): Promise<void> {
    if (await confirmTeamExit()) endTrip();
  }

  const recenterButtonHeight = teamView === 'map' ? NAVIGATION_TOUCH_TARGET : 0;
  const chatAction: SheetAction =
    chatId === null
      ? {
          icon: 'message-plus-outline',
          title: t('talk.attach'),
          subtitle: t('talk.attachHint'),
          onPress: () => setIsChatPickerOpen(true),
        }
      : { icon: 'message-off-outline', title: t('talk.detach'), onPress: () => attachChat(null) };

  return (
    <>
      <GuidanceView
        mapLayers={session && <TeamLayers />}
        pill={
          <>
            <GuideNotice />
            {teamView !== 'list' && <TeamPill onPress={() => setTeamView('list')} />}
          </>
        }
        sideButtons={
          session && (
            <IconButton
              icon="account-group"
              size={NAVIGATION_TOUCH_TARGET}
              label={t('showTeam')}
              onPress={() => setTeamView('map')}
            />
          )
        }
        strip={
          chatId !== null && (
            <Fragment key={chatId}>
              {teamView === null && <QuickReplies chatId={chatId} />}
              <ChatStrip chatId={chatId} />
            </Fragment>
          )
        }
        panelTrailing={
          session && <TeamListButton memberIds={session.memberIds} onPress={() => setTeamView('list')} />
        }
        panelContent={
          session && teamView === 'list' && <TeamPanel session={session} onClose={closeTeamView} />
        }
        statusSuffix={<RecordingIndicator />}
        optionActions={session ? [] : [chatAction]}
        cameraOverride={
          teamView && { camera: <TeamCamera bottomInset={recenterButtonHeight} />, onCancel: closeTeamView }
        }
        onEnd={() => void handleEnd()}
      />
      <ChatPickerSheet
        isOpen={isChatPickerOpen}
        title={t('talk.attach')}
        onSelect={(chat) => attachChat(chat.id)}
        onClose={() => setIsChatPickerOpen(false)}
      />
    </>
  );
}
