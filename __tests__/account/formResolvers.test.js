import {
  resetConfirmationResolver,
  signInResolver,
  signUpResolver,
} from '../../src/screens/Auth/formResolvers';

const VALID_VALUES = { email: 'name@example.com', password: 'long enough', code: '012345' };

const resolveForm = (resolver, values) =>
  resolver({ ...VALID_VALUES, ...values }, undefined, { fields: {} });

test('an e-mail address is trimmed', async () => {
  const { values } = await resolveForm(signUpResolver, { email: ' name@example.com ' });

  expect(values.email).toBe('name@example.com');
});

test.each(['first.last+todo@mail.example.co.uk', "o'neil@example.com", 'zoë@exämple.de'])(
  'the address %s is accepted',
  async email => {
    expect((await resolveForm(signUpResolver, { email })).errors).toEqual({});
  },
);

test.each(['', 'name', 'name@example', 'two words@example.com', `${'a'.repeat(250)}@example.com`])(
  'the address "%s" is refused with an example',
  async email => {
    const { errors } = await resolveForm(signUpResolver, { email });

    expect(errors.email.message).toBe('Enter an address like name@example.com.');
  },
);

test('a password is taken as typed', async () => {
  const { values } = await resolveForm(signUpResolver, { password: ' Pass word ' });

  expect(values.password).toBe(' Pass word ');
});

test.each([
  ['7 characters', 'a'.repeat(7), 'Use at least 8 characters.'],
  ['4 emoji', '🔑'.repeat(4), 'Use at least 8 characters.'],
  ['257 characters', 'a'.repeat(257), 'Use at most 256 characters.'],
])('a new password of %s is refused', async (_, password, expectedMessage) => {
  const { errors } = await resolveForm(signUpResolver, { password });

  expect(errors.password.message).toBe(expectedMessage);
});

test('sign-in requires a password', async () => {
  const { errors } = await resolveForm(signInResolver, { password: '' });

  expect(errors.password.message).toBe('Enter your password.');
});

test('sign-in leaves a short password for the server to refuse', async () => {
  expect((await resolveForm(signInResolver, { password: 'short' })).errors).toEqual({});
});

test.each([' 012345\n', '012 345', '012-345'])('the pasted code %j is normalized', async code => {
  expect((await resolveForm(resetConfirmationResolver, { code })).values.code).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('the code "%s" is refused', async code => {
  const { errors } = await resolveForm(resetConfirmationResolver, { code });

  expect(errors.code.message).toBe('Enter the 6 digits from the e-mail.');
});
