import { fetchSentPushes, type SentPush } from '@/dev/push/pushClient';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { SECOND_MS } from '@/domain/time';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const DISPLAYED_PUSH_COUNT = 3;

export function PushControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const isDenied = useStore(phone.permissions.store, ({ notifications }) => notifications === 'denied');
  const { data: pushes = [] } = useQuery({
    queryKey: ['sentPushes', phone.services.backend.auth.name],
    queryFn: () => fetchSentPushes(phone.pushService.token),
    refetchInterval: SECOND_MS,
  });
  const displayedPushes = isDenied ? [] : pushes.slice(0, DISPLAYED_PUSH_COUNT);

  function openPush({ data }: SentPush): void {
    phone.setForeground(true);
    phone.pushService.openNotification(data);
  }

  return (
    <section>
      <h2>Notifications</h2>
      <button
        aria-pressed={isDenied}
        onClick={() => phone.permissions.store.setState({ notifications: isDenied ? 'granted' : 'denied' })}
      >
        Deny notifications
      </button>
      {displayedPushes.map((push, index) => (
        <button key={index} title="Tap this notification" onClick={() => openPush(push)}>
          {push.title}: {push.body}
        </button>
      ))}
    </section>
  );
}
