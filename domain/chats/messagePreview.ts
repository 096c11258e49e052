import { formatNameList, MAX_LISTED_NAME_COUNT } from '@/domain/users/nameList';
import { i18n } from '@/locales';

import type { MessageContent, SystemBody } from './message';
import type { OutgoingContent } from './outgoingMessage';

type GetNickname = (userId: string) => string;

function getNamedMemberIds(body: SystemBody): string[] {
  return 'userIds' in body ? body.userIds.slice(0, MAX_LISTED_NAME_COUNT) : [];
}

/** Returns the users whose nicknames `getMessagePreview` requests for `content`. */
export function getNamedUserIds(content: MessageContent | OutgoingContent): string[] {
  return content.kind === 'system' ? [content.body.actorId, ...getNamedMemberIds(content.body)] : [];
}

function formatMembers(body: SystemBody, getName: GetNickname): string {
  return 'userIds' in body ? formatNameList(getNamedMemberIds(body).map(getName), body.userIds.length) : '';
}

function formatSystemLine(body: SystemBody, getNickname: GetNickname, viewerId?: string): string {
  return i18n.t(`chats:system.${body.event}`, {
    actor: body.actorId === viewerId ? i18n.t('you') : getNickname(body.actorId),
    members: formatMembers(body, (id) => (id === viewerId ? i18n.t('chats:system.you') : getNickname(id))),
    groupName: 'groupName' in body ? body.groupName : '',
    placeName: 'placeName' in body ? body.placeName : '',
  });
}

/** Returns `content` as plain text, for a list row, a push or speech. A system line calls `viewerId` "you". */
export function getMessagePreview(
  content: MessageContent | OutgoingContent,
  getNickname: GetNickname,
  viewerId?: string,
): string {
  switch (content.kind) {
    case 'text':
      return content.body.text;
    case 'image':
    case 'voice':
      return i18n.t(`chats:preview.${content.kind}`);
    case 'location':
      return content.body.place.name;
    case 'route':
      return i18n.t('chats:preview.route', { name: content.body.plan.destination.name });
    case 'track':
      return content.body.title;
    case 'request':
      return i18n.t(`chats:preview.${content.body.topic}`);
    case 'system':
      return formatSystemLine(content.body, getNickname, viewerId);
  }
}
