import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import {
  fetchTeammates,
  sendTeammateCommand,
  type TeammateCommand,
  type TeammateState,
} from '@/dev/team/teammateClient';
import { SECOND_MS } from '@/domain/time';
import type { SessionServices } from '@/lib/services/sessionServices';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

export function TeammateControls({ phone }: { phone: SimulatedPhone }): ReactElement | null {
  const services = useStore(phone.runtime.store, (state) => state.session?.services);
  return services ? <FriendSimulation phone={phone} services={services} /> : null;
}

/** Any friend of the phone's user can be simulated. They start where the phone is, and follow its speed. */
function FriendSimulation({
  phone,
  services,
}: {
  phone: SimulatedPhone;
  services: SessionServices;
}): ReactElement {
  const friendIds = useStore(services.friends.store, (state) => state.friendIds);
  const profiles = useStore(services.profiles.store);
  const { data = [], refetch } = useQuery({
    queryKey: ['teammates'],
    queryFn: fetchTeammates,
    refetchInterval: SECOND_MS,
  });
  const { mutate, error } = useMutation({
    mutationFn: ([userId, command]: [string, TeammateCommand]) => sendTeammateCommand(userId, command),
    onSettled: () => refetch(),
  });
  const teammates = data.filter(({ userId }) => friendIds.includes(userId));

  useEffect(() => friendIds.forEach((id) => services.profiles.refreshProfile(id)), [friendIds, services]);
  useEffect(() =>
    phone.movement.store.subscribe(({ speedFactor }, previousState) => {
      if (speedFactor === previousState.speedFactor) return;
      teammates.forEach(({ userId }) => mutate([userId, { name: 'setSpeedFactor', speedFactor }]));
    }),
  );

  async function startTeammate(userId: string): Promise<void> {
    const { speedFactor } = phone.movement.store.getState();
    mutate([userId, { name: 'start', position: await phone.gps.getPosition(), speedFactor }]);
  }

  return (
    <>
      <section aria-label="Simulated teammates">
        <h2>Simulated teammates</h2>
        {friendIds.map((id) => {
          const isRunning = teammates.some(({ userId }) => userId === id);
          const nickname = profiles[id]?.nickname ?? id;
          return (
            <button
              key={id}
              aria-label={`Simulate ${nickname}`}
              aria-pressed={isRunning}
              onClick={() => (isRunning ? mutate([id, { name: 'shutDown' }]) : void startTeammate(id))}
            >
              {nickname}
            </button>
          );
        })}
        {teammates.length === 0 && <p>They join each team trip that they are invited to.</p>}
        {error && <p role="alert">{error.message}</p>}
      </section>
      {teammates.map((teammate) => (
        <TeammateSection
          key={teammate.userId}
          teammate={teammate}
          nickname={profiles[teammate.userId]?.nickname ?? teammate.userId}
          onCommand={(command) => mutate([teammate.userId, command])}
        />
      ))}
    </>
  );
}

interface TeammateSectionProps {
  teammate: TeammateState;
  nickname: string;
  onCommand: (command: TeammateCommand) => void;
}

function TeammateSection({
  teammate: { activity, isStopped, isOnline },
  nickname,
  onCommand,
}: TeammateSectionProps): ReactElement {
  return (
    <section aria-label={`Teammate ${nickname}`}>
      <h2>
        {nickname}: {activity}
      </h2>
      <button
        title="Also skips the two minutes until the alert"
        aria-pressed={isStopped}
        onClick={() => onCommand({ name: isStopped ? 'resumeMoving' : 'stopMoving' })}
      >
        Pull over
      </button>
      <button onClick={() => onCommand({ name: 'sendText' })}>Text</button>
      <button onClick={() => onCommand({ name: 'sendVoiceNote' })}>Voice</button>
      <button
        aria-pressed={!isOnline}
        onClick={() => onCommand({ name: isOnline ? 'disconnect' : 'connect' })}
      >
        Offline
      </button>
      <button
        title="Shares the location with every friend"
        onClick={() => onCommand({ name: 'startSoloTrip' })}
      >
        Drive alone
      </button>
    </section>
  );
}
