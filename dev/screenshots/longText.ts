import type { ServerContext } from '@/functions/src/serverContext';

export const LONG_NICKNAME = 'Maximiliane 山田 Wolff';
export const LONG_TITLE = '峠を越えて海へ: over the pass and down to the sea before breakfast!';

export function setLongNickname({ firestore }: ServerContext, user: { id: string }) {
  return firestore.doc(`users/${user.id}`).update({ nickname: LONG_NICKNAME });
}

export function setLongGroupName({ firestore }: ServerContext, chatId: string) {
  return firestore.doc(`chats/${chatId}`).update({ name: LONG_TITLE });
}
