import { fireEvent, screen } from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', { name });

export const getCheckbox = name => screen.getByRole('checkbox', { name });

export const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
