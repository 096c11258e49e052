import { createStore } from 'zustand/vanilla';

import type { TeamSession } from '@/domain/team/teamSession';
import { subscribeToTeamSession } from '@/lib/api/teamSessions';
import type { ChatList } from '@/lib/services/chats/ChatList';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

interface TeamDirectoryState {
  /** Newest first. */
  sessions: TeamSession[];
  /** The sessions whose invitation the user has hidden outside their chat, until the next launch. */
  dismissedIds: string[];
}

/** The active team trips of the user's chats, joined or not. */
export class TeamDirectory implements SessionService {
  private readonly state = createStore<TeamDirectoryState>(() => ({ sessions: [], dismissedIds: [] }));
  private readonly listeners = new Map<string, Unsubscribe>();
  private unsubscribeFromChats: Unsubscribe | null = null;
  readonly store: ReadableStore<TeamDirectoryState> = this.state;

  constructor(
    private readonly context: Pick<SessionContext, 'backend'>,
    private readonly dependencies: { chats: Pick<ChatList, 'store'> },
  ) {}

  start(): void {
    this.unsubscribeFromChats = this.dependencies.chats.store.subscribe(() => this.updateListeners());
    this.updateListeners();
  }

  stop(): void {
    this.unsubscribeFromChats?.();
    this.listeners.forEach((unsubscribe) => unsubscribe());
  }

  dismissInvitation(teamSessionId: string): void {
    this.state.setState(({ dismissedIds }) => ({ dismissedIds: [...dismissedIds, teamSessionId] }));
  }

  private updateListeners(): void {
    const activeIds = this.dependencies.chats.store
      .getState()
      .chats.flatMap((chat) => chat.teamSessionId ?? []);
    for (const id of this.listeners.keys()) {
      if (!activeIds.includes(id)) this.removeListener(id);
    }
    for (const id of activeIds.filter((activeId) => !this.listeners.has(activeId))) {
      const unsubscribe = subscribeToTeamSession(this.context.backend, id, {
        onData: (session) => this.replaceSession(id, session),
        // The next change to the chats attaches it again.
        onError: () => this.removeListener(id),
      });
      this.listeners.set(id, unsubscribe);
    }
  }

  private removeListener(id: string): void {
    this.listeners.get(id)?.();
    this.listeners.delete(id);
    this.replaceSession(id, null);
  }

  private replaceSession(id: string, session: TeamSession | null): void {
    const sessions = this.state.getState().sessions.filter((otherSession) => otherSession.id !== id);
    if (session?.state === 'active') sessions.push(session);
    sessions.sort((first, second) => second.startedAt.getTime() - first.startedAt.getTime());
    this.state.setState({ sessions });
  }
}
