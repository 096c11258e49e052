import { createTurnRoute } from './guidance';
import { startPhone } from './phones';
import { createRoutePlan } from './routes';
import { createUser } from './users';

/** Returns a new user's phone at the start of a trip along `createTurnRoute`. */
export async function startNavigatingPhone({ isRecording = false } = {}) {
  const phone = await startPhone(await createUser('Theo'));
  const route = createTurnRoute();
  await phone.gps.setPosition(route.origin);
  phone.session.guidance.startTrip({ route, plan: createRoutePlan(route), isRecording });
  return phone;
}
