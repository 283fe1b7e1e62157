import type { FastifyInstance } from 'fastify';

/**
 * Runs a server as the whole process. A failure of `startServer` exits with status 1 and its
 * message; SIGTERM and SIGINT exit once the requests in flight have finished.
 */
export function runServer(startServer: () => Promise<FastifyInstance>): void {
  startServer().then(
    (server) => {
      // Under npm, Ctrl-C arrives twice: from the terminal, and forwarded. `close` is idempotent.
      const stopServer = (): void => void server.close().then(() => process.exit(0));
      process.on('SIGTERM', stopServer);
      process.on('SIGINT', stopServer);
    },
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
