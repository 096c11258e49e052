// Runs the simulated teammates. In the preview page, their Firestore streams would exceed the browser's
// six connections per host.
import cors from 'cors';
import express from 'express';

import { getBackendHost, getPort } from '@/dev/backend/addresses';
import { getElementAt } from '@/domain/array';
import { SerialQueue } from '@/lib/utils/SerialQueue';

import { SimulatedTeammate } from './SimulatedTeammate';
import { getTeammateServerUrl, type TeammateCommand, teammateCommandSchema } from './teammateClient';

const PACES = [0.9, 1.15, 0.8, 1.05];

const teammates = new Map<string, SimulatedTeammate>();
const commands = new SerialQueue();

async function runCommand(userId: string, command: TeammateCommand): Promise<void> {
  if (command.name === 'switchOn' && !teammates.has(userId)) {
    const newTeammate = new SimulatedTeammate(userId, getElementAt(PACES, teammates.size % PACES.length));
    await newTeammate.switchOn(command.position);
    teammates.set(userId, newTeammate);
  }
  const teammate = teammates.get(userId);
  if (!teammate) throw new Error(`Teammate ${userId} is not switched on`);

  switch (command.name) {
    case 'switchOn':
    case 'setSpeedFactor':
      return teammate.setSpeedFactor(command.speedFactor);
    case 'switchOff':
      teammates.delete(userId);
      return teammate.switchOff();
    case 'stop':
      return teammate.stopMoving();
    case 'resume':
      return teammate.phone.movement.setStopped(false);
    case 'connect':
    case 'disconnect':
      return teammate.phone.setOnline(command.name === 'connect');
    case 'sendText':
      return teammate.sendText();
    case 'sendVoiceNote':
      return teammate.sendVoiceNote();
    case 'driveAlone':
      return teammate.driveAlone();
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
