import { OwnProfileStore } from './account/OwnProfileStore';
import { ProfileCache } from './account/ProfileCache';
import { ProfileEditor } from './account/ProfileEditor';
import { SettingsStore } from './account/SettingsStore';
import { AudioQueue } from './audio/AudioQueue';
import { ChatList } from './chats/ChatList';
import { ChatStateStore } from './chats/ChatStateStore';
import { MessageDrafts } from './chats/MessageDrafts';
import { MessageFeeds } from './chats/MessageFeeds';
import { MessageOutbox } from './chats/MessageOutbox';
import { UnreadCounter } from './chats/UnreadCounter';
import { CommentOutbox } from './community/CommentOutbox';
import { FeedCache } from './community/FeedCache';
import { PostDrafts } from './community/PostDrafts';
import { ReactionStore } from './community/ReactionStore';
import { FriendsStore } from './friends/FriendsStore';
import { GuidanceSession } from './guidance/GuidanceSession';
import { LocationService } from './location/LocationService';
import { UploadQueue } from './media/UploadQueue';
import { PositionPublisher } from './positions/PositionPublisher';
import { PushRegistration } from './push/PushRegistration';
import { RecentPlacesStore } from './routing/RecentPlacesStore';
import type { SessionContext } from './sessionService';
import { FriendLocations } from './sharing/FriendLocations';
import { GuideRequests } from './sharing/GuideRequests';
import { LocationSharing } from './sharing/LocationSharing';
import { ChatReader } from './team/ChatReader';
import { DepartureQueue } from './team/DepartureQueue';
import { TeamAnnouncer } from './team/TeamAnnouncer';
import { TeamDirectory } from './team/TeamDirectory';
import { TeamService } from './team/TeamService';
import { TrackRecorder } from './tracks/TrackRecorder';
import { TrackStore } from './tracks/TrackStore';
import { TrackSynchronizer } from './tracks/TrackSynchronizer';
import { TrackUploads } from './tracks/TrackUploads';

export interface SessionServices {
  settings: SettingsStore;
  ownProfile: OwnProfileStore;
  profiles: ProfileCache;
  location: LocationService;
  audioQueue: AudioQueue;
  friends: FriendsStore;
  push: PushRegistration;
  recentPlaces: RecentPlacesStore;
  uploads: UploadQueue;
  profileEditor: ProfileEditor;
  chats: ChatList;
  chatStates: ChatStateStore;
  unreadCounts: UnreadCounter;
  messages: MessageFeeds;
  messageDrafts: MessageDrafts;
  outbox: MessageOutbox;
  guidance: GuidanceSession;
  positionPublisher: PositionPublisher;
  sharing: LocationSharing;
  teamDirectory: TeamDirectory;
  teamDepartures: DepartureQueue;
  teamAnnouncer: TeamAnnouncer;
  team: TeamService;
  chatReader: ChatReader;
  friendLocations: FriendLocations;
  guideRequests: GuideRequests;
  tracks: TrackStore;
  trackUploads: TrackUploads;
  trackSync: TrackSynchronizer;
  recorder: TrackRecorder;
  feedCache: FeedCache;
  reactions: ReactionStore;
  commentOutbox: CommentOutbox;
  postDrafts: PostDrafts;
}

/** Wires the services of one user. They start in the order of the returned keys, and stop in reverse. */
export function createSessionServices(context: SessionContext): SessionServices {
  const settings = new SettingsStore(context);
  const ownProfile = new OwnProfileStore(context);
  const profiles = new ProfileCache(context, { ownProfile });
  const location = new LocationService(context);
  const audioQueue = new AudioQueue(context);
  const friends = new FriendsStore(context);
  const push = new PushRegistration(context);
  const recentPlaces = new RecentPlacesStore(context);
  const uploads = new UploadQueue(context);
  const profileEditor = new ProfileEditor(context, { ownProfile, uploads });
  const chats = new ChatList(context);
  const chatStates = new ChatStateStore(context);
  const unreadCounts = new UnreadCounter(context, { chats, chatStates });
  const messages = new MessageFeeds(context, { chats });
  const messageDrafts = new MessageDrafts(context);
  const outbox = new MessageOutbox(context, { uploads, messages });
  const guidance = new GuidanceSession(context, { settings, location, audioQueue });
  const positionPublisher = new PositionPublisher(context, { location, guidance });
  const sharing = new LocationSharing(context, { positionPublisher });
  const teamDirectory = new TeamDirectory(context, { chats });
  const teamDepartures = new DepartureQueue(context);
  const teamAnnouncer = new TeamAnnouncer({ settings, profiles, audioQueue });
  const team = new TeamService(context, {
    profiles,
    guidance,
    positionPublisher,
    teamDepartures,
    teamAnnouncer,
  });
  const chatReader = new ChatReader(context, { settings, profiles, audioQueue, guidance, messages });
  const friendLocations = new FriendLocations(context);
  const guideRequests = new GuideRequests(context, {
    settings,
    profiles,
    audioQueue,
    guidance,
    team,
    sharing,
  });
  const tracks = new TrackStore(context);
  const trackUploads = new TrackUploads(context, { tracks, uploads });
  const trackSync = new TrackSynchronizer(context, { tracks });
  const recorder = new TrackRecorder(context, { guidance, location, tracks });
  const feedCache = new FeedCache(context);
  const reactions = new ReactionStore(context);
  const commentOutbox = new CommentOutbox(context);
  const postDrafts = new PostDrafts(context, { uploads });

  return {
    settings,
    ownProfile,
    profiles,
    location,
    audioQueue,
    friends,
    push,
    recentPlaces,
    uploads,
    profileEditor,
    chats,
    chatStates,
    unreadCounts,
    messages,
    messageDrafts,
    outbox,
    guidance,
    positionPublisher,
    sharing,
    teamDirectory,
    teamDepartures,
    teamAnnouncer,
    team,
    chatReader,
    friendLocations,
    guideRequests,
    tracks,
    trackUploads,
    trackSync,
    recorder,
    feedCache,
    reactions,
    commentOutbox,
    postDrafts,
  };
}
