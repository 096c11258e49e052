import { i18n } from '@/locales';

import type { MessageContent, SystemBody } from './message';
import type { OutgoingContent } from './outgoingMessage';

const MAX_NAMED_MEMBER_COUNT = 3;

type GetNickname = (userId: string) => string;

function getNamedMemberIds(body: SystemBody): string[] {
  return 'userIds' in body ? body.userIds.slice(0, MAX_NAMED_MEMBER_COUNT) : [];
}

/** Returns the users whose nicknames `getMessagePreview` requests for `content`. */
export function getNamedUserIds(content: MessageContent | OutgoingContent): string[] {
  return content.kind === 'system' ? [content.body.actorId, ...getNamedMemberIds(content.body)] : [];
}

function formatMembers(body: SystemBody, getName: GetNickname): string {
  const names = getNamedMemberIds(body).map(getName);
  const otherCount = 'userIds' in body ? body.userIds.length - names.length : 0;
  const lastName =
    otherCount > 0 ? i18n.t('chats:system.others', { count: otherCount }) : (names.pop() ?? '');
  if (names.length === 0) return lastName;
  return i18n.t('chats:system.lastOfList', { names: names.join(', '), lastName });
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
