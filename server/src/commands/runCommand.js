// Shared start-up of the entry points that an operator runs.
import {connectDatabase} from '../database/connection.js';

/** Runs `executeCommand`. On failure, prints one line and exits with status 1. */
export async function runCommand(executeCommand) {
  try {
    await executeCommand();
  } catch (error) {
    console.error(error.message || error.code);
    process.exit(1);
  }
}

/** Runs `executeCommand({database})` against DATABASE_URL and prints the line that it returns. */
export function runDatabaseCommand(executeCommand) {
  return runCommand(async () => {
    if (!process.env.DATABASE_URL) {
      throw new Error('DATABASE_URL is required');
    }
    const database = connectDatabase(process.env.DATABASE_URL);
    console.log(await executeCommand({database}));
    await database.destroy();
  });
}
