import { readEnvironment } from './config/readEnvironment';
import { runServer } from './http/runServer';
import { startReleaseServer } from './startReleaseServer';

runServer(() => startReleaseServer(readEnvironment(), process.stdout));
