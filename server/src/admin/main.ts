import { checkContact } from '@relevo/domain/fields/contact';
import { exitWith, StartupError } from '../startup-error';
import { grantOps, revokeOps, unlockContact } from './commands';

const USAGE = `Usage: npm run admin -- COMMAND CONTACT

  grant-ops    Flag an account as operations, creating it if necessary
  revoke-ops   Remove the operations flag
  unlock       Lift a sign-in lock

CONTACT is an e-mail address or a phone number. Every command needs DATABASE_URL; unlock also needs APP_SECRET.`;

const COMMANDS = new Map([
  ['grant-ops', grantOps],
  ['revoke-ops', revokeOps],
  ['unlock', unlockContact],
]);

async function runCommand([commandName = '', ...contactParts]: string[]): Promise<void> {
  if (commandName === '--help') return console.log(USAGE);
  const command = COMMANDS.get(commandName);
  if (!command || contactParts.length === 0) throw new StartupError(USAGE);

  // An unquoted phone number arrives as several arguments.
  const contactInput = contactParts.join(' ');
  const contact = checkContact(contactInput);
  if (!contact.ok) throw new StartupError(`CONTACT "${contactInput}" is not valid. ${contact.problem.en}`);
  console.log(await command(contact.value));
}

await runCommand(process.argv.slice(2)).catch(exitWith);
