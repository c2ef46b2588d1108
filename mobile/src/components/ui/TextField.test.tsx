import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { TextField } from './TextField';

const ERRORS = { name: { type: 'required', message: 'Enter your name.' } };

function FormWithError() {
  const form = useForm({ defaultValues: { name: '' }, errors: ERRORS });
  return <TextField control={form.control} name="name" label="Name" />;
}

test('a screen reader reads the error with its input', async () => {
  render(<FormWithError />);

  expect(await screen.findByHintText('Enter your name.')).toBe(screen.getByLabelText('Name'));
});
