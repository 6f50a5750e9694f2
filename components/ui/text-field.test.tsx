import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './text-field';

function buildField(value: string) {
  return <TextField label="Street" value={value} onChangeText={jest.fn()} />;
}

test('keeps the typed text until its value arrives', () => {
  render(buildField('Oa'));

  fireEvent.changeText(screen.getByLabelText('Street'), 'Oak');

  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Oak');
});

test('follows its value again once the typed text has arrived', () => {
  render(buildField('Oa'));
  fireEvent.changeText(screen.getByLabelText('Street'), 'Oak');
  screen.rerender(buildField('Oak'));

  screen.rerender(buildField('Elm'));

  expect(screen.getByLabelText('Street')).toHaveDisplayValue('Elm');
});
