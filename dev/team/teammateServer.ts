// Runs the simulated teammates. In the preview page, their Firestore streams would exceed the browser's
// six connections per host.
import cors from 'cors';
import express from 'express';

import { getBackendHost, getPort } from '@/dev/backend/addresses';
import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { SerialQueue } from '@/lib/utils/SerialQueue';

import { SimulatedTeammate } from './SimulatedTeammate';
import { getTeammateServerUrl, type TeammateCommand, teammateCommandSchema } from './teammateClient';

const SPEED_MULTIPLIERS = [0.9, 1.15, 0.8, 1.05];

const teammates = new Map<string, SimulatedTeammate>();
const commands = new SerialQueue();

async function startTeammate(userId: string, position: Coordinate): Promise<void> {
  if (teammates.has(userId)) return;
  const speedMultiplier = getElementAt(SPEED_MULTIPLIERS, teammates.size % SPEED_MULTIPLIERS.length);
  const teammate = new SimulatedTeammate(userId, speedMultiplier);
  try {
    await teammate.start(position);
  } catch (error) {
    await teammate.phone.shutDown();
    throw error;
  }
  teammates.set(userId, teammate);
}

async function shutDownTeammate(userId: string): Promise<void> {
  const teammate = teammates.get(userId);
  teammates.delete(userId);
  await teammate?.shutDown();
}

async function runCommand(userId: string, command: TeammateCommand): Promise<void> {
  if (command.name === 'shutDown') return shutDownTeammate(userId);
  if (command.name === 'start') await startTeammate(userId, command.position);
  const teammate = teammates.get(userId);
  if (!teammate) throw new Error(`Teammate ${userId} is not running`);

  switch (command.name) {
    case 'start':
    case 'setSpeedFactor':
      return teammate.setSpeedFactor(command.speedFactor);
    case 'stopMoving':
      return teammate.stopMoving();
    case 'resumeMoving':
      return teammate.phone.movement.setStopped(false);
    case 'connect':
    case 'disconnect':
      return teammate.phone.setOnline(command.name === 'connect');
    case 'sendText':
      return teammate.sendText();
    case 'sendVoiceNote':
      return teammate.sendVoiceNote();
    case 'startSoloTrip':
      return teammate.startSoloTrip();
  }
}

express()
  .use(cors())
  .get('/teammates', (_request, response) => {
    response.json([...teammates.values()].map((teammate) => teammate.getState()));
  })
  .post('/teammates/:userId', express.json(), async (request, response) => {
    try {
      const command = teammateCommandSchema.parse(request.body);
      await commands.runTask(() => runCommand(request.params.userId, command));
      response.sendStatus(204);
    } catch (error) {
      response.status(400).type('text').send(String(error));
    }
  })
  .listen(getPort('teammates'), getBackendHost(), (error) => {
    if (error) throw error;
    console.log(`Teammate server is listening at ${getTeammateServerUrl()}`);
  });
