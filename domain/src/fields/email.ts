import { accept, reject, type Checked } from './checked';

const MAX_LENGTH = 254;
const ADDRESS = /^[\w%+'=-]+(\.[\w%+'=-]+)*@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

export function checkEmail(input: string): Checked<string> {
  const address = input.trim().toLowerCase();
  if (address.length <= MAX_LENGTH && ADDRESS.test(address)) return accept(address);
  return reject({
    en: 'Enter an e-mail address such as name@example.com.',
    es: 'Escribe un correo como nombre@ejemplo.com.',
  });
}

/** The payout CSV escapes a cell that starts like a formula, which would change the address that is paid. */
export function validatePayoutEmail(input: string): Checked<string> {
  const result = checkEmail(input);
  if (result.ok && /^[+=-]/.test(result.value)) {
    return reject({
      en: "We can't pay an address that starts with +, - or =. Use another e-mail.",
      es: 'No podemos pagar a un correo que empiece con +, - o =. Usa otro correo.',
    });
  }
  return result;
}
