import { AppError } from '@/domain/errors';

/** Rejects with `common/UNREACHABLE` if `promise` is pending after `timeoutMs`. The operation is not cancelled. */
export function awaitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('common/UNREACHABLE')), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
