import { exec } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';

const REQUIRED_PROGRAMS = [
  {
    command: 'firebase --version',
    remedy: 'Install the Firebase CLI with "npm install --global firebase-tools".',
  },
  {
    command: 'java -version',
    remedy: 'Install Java 21 or later, which runs the Firestore emulator.',
  },
];

export async function assertProgramsInstalled(): Promise<void> {
  await Promise.all(
    REQUIRED_PROGRAMS.map(({ command, remedy }) =>
      promisify(exec)(command).catch((cause: unknown) => {
        throw new Error(`"${command}" failed. ${remedy}`, { cause });
      }),
    ),
  );
}

export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `Port ${port} (${serviceName}) is unavailable: ${cause.code}. ` +
          'Stop the process that uses it, or set PORT_OFFSET to shift every port.',
        { cause },
      );
    });
    await once(server.close(), 'close');
  }
}
