// Runs the command in its arguments against the test backend, which it starts unless one is running.
// Without a command, it keeps the backend running for later runs.
import { TEST_PORT_OFFSET } from '@/dev/backend/addresses';
import { runCommand, runMain, shutDown } from '@/dev/backend/processes';
import { applyOfflineEnvironment, isBackendRunning, startBackend } from '@/dev/backend/startBackend';

runMain(async () => {
  applyOfflineEnvironment();
  process.env.DEV_PORT_OFFSET = String(TEST_PORT_OFFSET);
  const [command, ...args] = process.argv.slice(2);

  if (command === undefined) {
    await startBackend({ name: 'test', shouldWatch: true });
    console.log('The test backend is ready; test commands now reuse it.');
    return;
  }

  if (!(await isBackendRunning())) await startBackend({ name: 'test', shouldWatch: false });
  await shutDown(await runCommand(command, args));
});
