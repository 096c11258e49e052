import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SignInAddress } from '@/domain/auth/signInAddress';

import type { ChatsParamList } from './params/chats';
import type { CommunityParamList, CommunityTabParams } from './params/community';
import type { FriendsParamList } from './params/friends';
import type { GuidanceParamList } from './params/guidance';
import type { ProfileParamList } from './params/profile';
import type { RoutingParamList } from './params/routing';
import type { MapTabParams, SharingParamList } from './params/sharing';
import type { TracksParamList } from './params/tracks';

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: { address: SignInAddress };
};

export type TabParamList = {
  Map: MapTabParams;
  Tracks: undefined;
  Chats: undefined;
  Community: CommunityTabParams;
  Me: undefined;
};

export type MainStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & RoutingParamList &
  GuidanceParamList &
  SharingParamList &
  TracksParamList &
  ChatsParamList &
  FriendsParamList &
  CommunityParamList &
  ProfileParamList;

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type MainScreenProps<Name extends keyof MainStackParamList> = NativeStackScreenProps<
  MainStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  MainScreenProps<'Tabs'>
>;
