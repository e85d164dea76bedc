import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function selectChip(name: string): Promise<void> {
  await advanceTime(() => fireEvent.press(screen.getByRole('checkbox', { name })));
}
