import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const FAILURE_LOG_LINE_COUNT = 30;

const runningServers = new Set<ChildProcess>();
let isShuttingDown = false;

interface ServerOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  /** Receives all output. */
  logPath: string;
  /** Matches the line of output that says that the server is ready. */
  readyPattern: RegExp;
  /** Matches the lines that are also printed to the terminal. */
  echoPattern: RegExp;
}

/** Starts a long-running process and resolves once it is ready. If it exits, this command fails. */
export function startServer(command: string, args: string[], options: ServerOptions): Promise<void> {
  // In its own process group, so that Ctrl-C reaches it once, through `shutDown`.
  const server = spawn(command, args, { cwd: options.cwd, env: options.env, detached: true });
  runningServers.add(server);
  mkdirSync(dirname(options.logPath), { recursive: true });
  const log = createWriteStream(options.logPath);
  let recentLines: string[] = [];

  function handleTermination(reason: string): void {
    runningServers.delete(server);
    if (isShuttingDown) return;
    console.error([...recentLines, `${command} ${reason}`].join('\n'));
    void shutDown(1);
  }
  server.on('error', (error) =>
    handleTermination(`did not start (${error.message}); see the README's prerequisites`),
  );
  server.on('exit', (code) => handleTermination(`exited with code ${code}; its log is ${options.logPath}`));

  return new Promise((resolve) => {
    for (const input of [server.stdout, server.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        recentLines = [...recentLines.slice(1 - FAILURE_LOG_LINE_COUNT), line];
        if (options.readyPattern.test(line)) resolve();
        else if (options.echoPattern.test(line)) console.log(line);
      });
    }
  });
}

/** Runs a command in the terminal and resolves with its exit code. */
export function runCommand(command: string, args: string[]): Promise<number> {
  return new Promise((resolve, reject) => {
    spawn(command, args, { stdio: 'inherit' })
      .on('error', reject)
      .on('exit', (code) => resolve(code ?? 1));
  });
}

async function stopServer(server: ChildProcess): Promise<void> {
  if (server.pid === undefined) return;
  const processGroupId = -server.pid;
  const timer = setTimeout(() => process.kill(processGroupId, 'SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  process.kill(processGroupId, 'SIGINT');
  await once(server, 'exit');
  clearTimeout(timer);
}

/** Stops every server that this process started, then exits. */
export async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.all([...runningServers].map(stopServer));
  process.exit(exitCode);
}

/** Runs a command's `main`, and stops its servers on a signal or an error. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    return shutDown(1);
  });
}
