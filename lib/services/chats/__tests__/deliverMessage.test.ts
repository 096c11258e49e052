import { setLogLevel } from 'firebase/firestore';

import { seedShare } from '@/dev/seed/seedSharing';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import { createDirectChat, readStoredMessages } from '@/tests/support/chats';
import { startPhone } from '@/tests/support/phones';
import { adminContext } from '@/tests/support/users';

import { deliverMessage } from '../deliverMessage';

let theo, mara, chatId, phone;

async function deliverGuideCard(ageMs: number) {
  const id = crypto.randomUUID();
  const content = {
    kind: 'location',
    body: { place: { lat: 43.7, lon: 7.4, name: 'Marina' }, isGuide: true },
  };
  await deliverMessage(
    phone.services.backend,
    { id, chatId, senderId: theo.id, content },
    new Date(Date.now() - ageMs),
  );
  const [card] = await readStoredMessages(chatId);
  const request = await adminContext.firestore.doc(`guideRequests/${id}`).get();
  return { isGuide: card.body.isGuide, hasRequest: request.exists };
}

// The SDK logs a warning for a refused write.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
  phone = await startPhone(theo);
});

test('a guide card creates a request for a friend who shares their location', async () => {
  await seedShare(adminContext, mara, theo);

  expect(await deliverGuideCard(0)).toEqual({ isGuide: true, hasRequest: true });
});

test('a guide card is sent without its request after ten minutes in the outbox', async () => {
  await seedShare(adminContext, mara, theo);

  expect(await deliverGuideCard(GUIDE_REQUEST_LIFETIME_MS)).toEqual({ isGuide: false, hasRequest: false });
});

test('a guide card is sent without its request to a friend who does not share their location', async () => {
  expect(await deliverGuideCard(0)).toEqual({ isGuide: false, hasRequest: false });
});
