import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Argument, program } from 'commander';
import killProcessTree from 'tree-kill';
import { expoCliPath } from './expoCli';
import { backendDirectory, devDirectory, mobileDirectory } from './paths';
import { runScript } from './runScript';

const targets = {
  phone: { directory: mobileDirectory, defaultPort: '8081', expoArgs: [] },
  browser: { directory: devDirectory, defaultPort: '8082', expoArgs: ['--web', '--localhost'] },
};

const pollIntervalMs = 250;

async function isPortInUse(port: string): Promise<boolean> {
  const socket = connect(Number(port), 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function assertPortIsFree(port: string, variableName: string): Promise<void> {
  if (await isPortInUse(port)) {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variableName}.`);
  }
}

const runningChildren = new Set<ChildProcess>();
let isStopping = false;

function stopChildren(): void {
  if (isStopping) return;
  isStopping = true;
  for (const { pid } of runningChildren) if (pid) killProcessTree(pid);
}

/** When one child exits, the other is stopped. The first exit code becomes this process's. */
function superviseChild(child: ChildProcess): void {
  runningChildren.add(child);
  child.on('exit', (exitCode) => {
    runningChildren.delete(child);
    if (!isStopping) process.exitCode = exitCode ?? 1;
    stopChildren();
  });
}

async function startDevelopment(targetName: keyof typeof targets, args: string[]): Promise<void> {
  const { directory, defaultPort, expoArgs } = targets[targetName];
  const apiPort = process.env.PORT || '4000';
  const expoPort = process.env.EXPO_PORT || defaultPort;

  if (!existsSync(path.join(backendDirectory, 'node_modules'))) {
    throw new Error('The server\'s packages are missing. Run "npm ci --prefix backend".');
  }
  await assertPortIsFree(apiPort, 'PORT');
  await assertPortIsFree(expoPort, 'EXPO_PORT');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);

  superviseChild(
    spawn('npm run dev --silent', {
      cwd: backendDirectory,
      env: { ...process.env, PORT: apiPort },
      shell: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
  // Expo starts last and owns the terminal's input, so its QR code and keys stay usable.
  while (!isStopping && !(await isPortInUse(apiPort))) await sleep(pollIntervalMs);
  if (isStopping) return;

  superviseChild(
    spawn(process.execPath, [expoCliPath, 'start', '--port', expoPort, ...expoArgs, ...args], {
      cwd: directory,
      env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
      stdio: 'inherit',
    }),
  );
}

program
  .description('Starts the development backend, then Expo.')
  .addArgument(new Argument('<target>').choices(Object.keys(targets)))
  .argument('[expoArgs...]', 'passed to "expo start"')
  .allowUnknownOption()
  .action(startDevelopment);

runScript(() => program.parseAsync());
