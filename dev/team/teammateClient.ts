import { z } from 'zod';

import { getBackendHost, getPort } from '@/dev/backend/addresses';
import { coordinateSchema } from '@/domain/geo/coordinate';

export const teammateCommandSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('start'), position: coordinateSchema, speedFactor: z.number().positive() }),
  z.object({ name: z.literal('setSpeedFactor'), speedFactor: z.number().positive() }),
  z.object({
    name: z.enum([
      'shutDown',
      'stopMoving',
      'resumeMoving',
      'disconnect',
      'connect',
      'sendText',
      'sendVoiceNote',
      'startSoloTrip',
    ]),
  }),
]);
export type TeammateCommand = z.infer<typeof teammateCommandSchema>;

const teammateStateSchema = z.object({
  userId: z.string(),
  activity: z.string(),
  isStopped: z.boolean(),
  isOnline: z.boolean(),
});
export type TeammateState = z.infer<typeof teammateStateSchema>;

export function getTeammateServerUrl(path = ''): string {
  return `http://${getBackendHost()}:${getPort('teammates')}${path}`;
}

/** Returns the teammates that are running. */
export async function fetchTeammates(): Promise<TeammateState[]> {
  const response = await fetch(getTeammateServerUrl('/teammates'));
  return z.array(teammateStateSchema).parse(await response.json());
}

export async function sendTeammateCommand(userId: string, command: TeammateCommand): Promise<void> {
  const response = await fetch(getTeammateServerUrl(`/teammates/${userId}`), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(command),
  });
  if (!response.ok) throw new Error(`${command.name} failed: ${await response.text()}`);
}
