import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { SwitchRow } from '@/components/shared/switch-row';
import { createUser, pressControl, renderApp } from './support/app';

test('Go to Home on a missing page opens no second set of tabs', async () => {
  await renderApp(await createUser({ displayName: 'Ana' }), '/missing');

  await pressControl('Go to Home');

  await screen.findByText('Find a ride');
  expect(screen.getAllByRole('tab', { name: 'Home', includeHiddenElements: true })).toHaveLength(1);
});

test('a press on the label of a switch toggles it', async () => {
  const onChange = jest.fn();
  await renderAsync(<SwitchRow label="Active" value={false} onChange={onChange} />);

  fireEvent.press(screen.getByText('Active'));

  expect(onChange).toHaveBeenCalledWith(true);
});
