import { Command } from 'commander';
import { registerCatalogueCommands } from './cli/catalogue.ts';
import { registerIntegrationCommands } from './cli/integrations.ts';
import { registerMigrateCommand } from './cli/migrate.ts';
import { loadEnvironment } from './config.ts';
import { exitWithError } from './errors.ts';

loadEnvironment();

const program = new Command('npm run cli --').description('Operates the Teeward database.');
registerMigrateCommand(program);
registerCatalogueCommands(program);
registerIntegrationCommands(program);

await program.parseAsync().catch(exitWithError);
