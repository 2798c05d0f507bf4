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
