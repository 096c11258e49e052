import { SEED_USERS } from '@/dev/seed/testLogins';
import { fetchSentCodes } from '@/dev/server/inboxClient';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { SECOND_MS } from '@/domain/time';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const DISPLAYED_CODE_COUNT = 3;

export function AccountControls({ phone }: { phone: SimulatedPhone }): ReactElement {
  const userId = useStore(phone.runtime.store, (state) => state.session?.context.userId);
  return (
    <>
      <section>
        <h2>Sign in as</h2>
        {Object.values(SEED_USERS).map(({ id, nickname, email }) => (
          <button key={id} title={email} aria-pressed={id === userId} onClick={() => void phone.signIn(id)}>
            {nickname}
          </button>
        ))}
      </section>
      {userId === undefined && <SentCodes />}
    </>
  );
}

function SentCodes(): ReactElement {
  const { data: codes = [] } = useQuery({
    queryKey: ['sentCodes'],
    queryFn: fetchSentCodes,
    refetchInterval: SECOND_MS,
  });
  return (
    <section>
      <h2>Sent codes</h2>
      {codes.length === 0 && <p>Enter any phone number or e-mail address in the app.</p>}
      {codes.slice(0, DISPLAYED_CODE_COUNT).map(({ to, code }) => (
        <p key={to + code}>
          <strong>{code}</strong> to {to}
        </p>
      ))}
    </section>
  );
}
