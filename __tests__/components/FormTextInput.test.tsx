import {zodResolver} from '@hookform/resolvers/zod';
import {fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {FormTextInput} from '@components/FormTextInput';
import {renderComponent} from '../../test/renderComponent';

const schema = z.object({label: z.string().max(3, 'Too long')});

function Form() {
  const {control} = useForm({
    defaultValues: {label: ''},
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  return <FormTextInput control={control} name="label" label="Name" />;
}

test('shows the validation error of its field', async () => {
  renderComponent(<Form />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Piano');

  expect(await screen.findByText('Too long')).toBeOnTheScreen();
});
