import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { exitWithError } from '../../src/errors.ts';
import { closeOnSignal } from '../../src/shutdown.ts';
import { buildEngine } from './graph.ts';
import { startValhallaServer } from './server.ts';

const graphDirectory = fileURLToPath(new URL('graph', import.meta.url));

await new Command('npm run dev:valhalla --')
  .description('Builds a road graph and serves the Valhalla engine on loopback.')
  .argument('<file>', 'an .osm.pbf extract')
  .option('--port <port>', 'port to listen on', Number, 8002)
  .action(async (file: string, { port }: { port: number }) => {
    console.log('Building the road graph…');
    // npm runs scripts in backend/ and passes the caller's directory as INIT_CWD.
    const pbfPath = path.resolve(process.env.INIT_CWD ?? '.', file);
    const server = await startValhallaServer(await buildEngine(pbfPath, graphDirectory), port);
    closeOnSignal(server.close);
    console.log(`Ready. Set VALHALLA_URL=http://127.0.0.1:${server.port}`);
  })
  .parseAsync()
  .catch(exitWithError);
