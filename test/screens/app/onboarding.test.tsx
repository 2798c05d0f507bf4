import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { forgetToken } from '@/device/token-store';
import { otherCodeThan } from '../../support/outbox';
import { OPS_CONTACT, PROFILE, WORKER_CONTACT } from '../../support/scenario';
import { createVerificationForm } from '../../support/verification-form';
import {
  enterText,
  expectText,
  launchApp,
  launchSignedIn,
  pressButton,
  pressControl,
  scenario,
  server,
  storeSession,
} from '../support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function requestCode() {
  await enterText('E-mail address', WORKER_CONTACT);
  await pressButton('Continue');
  await expectText('Check your e-mail');
  return server.getSignInCode(WORKER_CONTACT);
}

async function signIn() {
  await enterText('6-digit code', await requestCode());
}

async function pickBirthDate(date: string) {
  const selectedDate = new Date(`${date}T12:00:00`);
  await pressButton('Date of birth');
  if (Platform.OS === 'android') {
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    act(() => dialog.onValueChange!({} as never, selectedDate));
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedDate);
    await pressButton('Done');
  }
}

function mockPickedPdf(name: string, content: string) {
  const file = new File(Paths.cache, 'picker-output.pdf');
  file.write(content);
  // A phone derives the type from the file's extension. The file system mock does not.
  jest.spyOn(File.prototype, 'type', 'get').mockReturnValue('application/pdf');
  const asset = { uri: file.uri, name, mimeType: 'application/pdf', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test('the language toggle translates the Welcome screen', async () => {
  launchApp();
  await pressControl('radio', 'ES');
  await expectText('Continuar');
});

test('a new account continues to Profile setup', async () => {
  launchApp();
  await signIn();
  await expectText('Your profile');
});

test('a wrong code shows an error and clears the field', async () => {
  launchApp();
  await enterText('6-digit code', otherCodeThan(await requestCode()));
  await expectText('Code not valid');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('code entry resumes after the system terminates the app', async () => {
  launchApp();
  const code = await requestCode();
  launchApp();
  await enterText('6-digit code', code);
  await expectText('Your profile');
});

test('a link that opened the app is followed after sign-in', async () => {
  await scenario.addWorker();
  const shift = await scenario.addShift();
  launchApp(`relevo://app/shift/${shift.id}`);
  await signIn();
  await expectText('Book · $135.00');
});

test('Profile setup requires a name', async () => {
  await scenario.signIn();
  await launchSignedIn();
  await pressButton('Continue');
  await expectText('Enter your legal name.');
});

test("a lost token does not expose one account's draft to the next", async () => {
  await scenario.signIn('luis@example.com');
  await storeSession('luis@example.com');
  launchApp();
  await enterText('Legal name', 'Luis Ortega');
  await forgetToken();

  launchApp();
  await signIn();
  expect(await screen.findByLabelText('Legal name')).toHaveDisplayValue('');
});

test('Profile setup saves the profile and opens the Role picker', async () => {
  const account = await scenario.signIn();
  await launchSignedIn();
  await enterText('Legal name', PROFILE.name);
  await pickBirthDate(PROFILE.dob);
  await enterText('Home ZIP code', PROFILE.postcode);
  await pressButton('Continue');

  await expectText('Step 2 of 2');
  expect((await account.get('/me')).body).toMatchObject(PROFILE);
});

test('a verification request uploads the picked PDF', async () => {
  await scenario.addWorker({ isVerified: false });
  mockPickedPdf('Certificación.pdf', '%PDF-1.4');
  await launchSignedIn('relevo://app/roles/bartender');
  for (const option of await screen.findAllByRole('radio', { name: 'Yes' })) fireEvent.press(option);
  await pressButton('Add PDF');
  await expectText('Certificación.pdf');
  await pressButton('Send request');

  await expectText('Pending');
  expect(server.store.verifications).toMatchObject([
    { roleId: 'bartender', documents: [{ fileName: 'Certificación.pdf', sizeBytes: 8 }] },
  ]);
});

test('an operations account approves a request in the lazily loaded stack', async () => {
  const worker = await scenario.addWorker({ isVerified: false });
  await worker.post('/verifications', createVerificationForm('cleaner'));
  await storeSession(OPS_CONTACT);
  launchApp('relevo://app/ops/verify');
  await pressButton(/Ana Rivera/);
  await pressButton('Approve');

  await expectText('No requests are waiting');
  expect((await worker.get('/me')).body.roleIds).toEqual(['cleaner']);
});
