// Usage: npm run migrate
import {runDatabaseCommand} from './runCommand.js';

await runDatabaseCommand(async ({database}) => {
  const [, migrationNames] = await database.migrate.latest();
  return `Applied ${migrationNames.length} migrations.`;
});
