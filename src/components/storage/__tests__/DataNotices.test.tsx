import { screen } from '@testing-library/react-native';

import { deviceWith, launch } from '../../../../dev/testing/launch';
import { renderApp } from '../../../../dev/testing/render';
import { UNANSWERED } from '../../../services/profile/answers';
import { saveAnswers } from '../../../store/thunks/profile';

test('when a damaged profile sends her to onboarding, she is told why', async () => {
  const device = deviceWith();
  const earlier = await launch(device);
  await earlier.save(saveAnswers(UNANSWERED));
  device.storage.backedUp.values.delete(`${earlier.opened().setId}/profile/`);
  await earlier.storage.close();

  renderApp(device);
  expect(await screen.findByText(/couldn’t read your focus/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Skip' })).toBeVisible();
});
