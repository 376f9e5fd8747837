import { screen } from '@testing-library/react-native';
import { formatContact } from '@/utils/format-contact';
import {
  createEmailAddress,
  createPerson,
  enterText,
  pressControl,
  renderApp,
} from './support/app';

test('an e-mail address can wrap before its punctuation', () => {
  expect(formatContact('ana.ruiz@example.org').split('\u200B')).toEqual([
    'ana',
    '.ruiz',
    '@example',
    '.org',
  ]);
});

test('the car is saved', async () => {
  const driver = await createPerson({ displayName: 'Luis' });
  await renderApp(driver, '/settings/car');

  await enterText('Make', 'Honda');
  await enterText('Model', 'Civic');
  await enterText('Color', 'Blue');
  await enterText('Plate (optional)', '8ABC123');
  await pressControl('Save');
  await screen.findByText('Car saved');

  const { car } = await driver.call('GET /api/me');
  expect(car).toEqual({ make: 'Honda', model: 'Civic', color: 'Blue', plate: '8ABC123' });
});

test('starting a contact change over clears the codes that were typed', async () => {
  const contact = createEmailAddress();
  const codeLabel = `Code sent to ${formatContact(contact)}`;
  await renderApp(await createPerson({ displayName: 'Ana' }), '/settings/contact');
  await enterText('New e-mail address', contact);
  await pressControl('Send codes');
  await enterText(codeLabel, '123456');

  await pressControl('Start over');
  await pressControl('Send codes');

  expect(await screen.findByLabelText(codeLabel)).toHaveDisplayValue('');
});
