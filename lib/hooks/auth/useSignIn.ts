import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { SignInAddress } from '@/domain/auth/signInAddress';
import { requestCode, signInWithToken, verifyCode } from '@/lib/api/auth';

export function useRequestCode(): UseMutationResult<void, Error, SignInAddress> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: (address) => requestCode(backend, address) });
}

export function useSignInWithCode(address: SignInAddress): UseMutationResult<void, Error, string> {
  const { backend } = useAppServices();
  // A code is valid once. If the connection drops after it was verified, Retry reuses its token.
  const verificationRef = useRef<{ code: string; customToken: string } | null>(null);

  return useMutation({
    async mutationFn(code) {
      if (verificationRef.current?.code !== code) {
        verificationRef.current = { code, customToken: await verifyCode(backend, address, code) };
      }
      await signInWithToken(backend, verificationRef.current.customToken);
    },
  });
}
