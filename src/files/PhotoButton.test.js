import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../testing/renderApp';

const PHOTO = { name: 'photo.jpg', mime: 'image/jpeg', size: 1000, formPart: 'content' };
const ATELIER = { name: 'Ateliê Marina', logoId: null, defaultValidityDays: 14 };

test.each([
  ['/settings/profile', 'Change profile photo'],
  ['/settings/atelier', 'Change logo'],
])('%s cannot be saved while its photo uploads', async (path, label) => {
  await renderApp(path, {
    adapters: { pickers: { pickPhoto: async () => PHOTO } },
    responses: { 'GET /me/atelier': ATELIER },
  });

  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent.press(await screen.findByRole('button', { name: 'Choose from library' }));
  await screen.findByLabelText('Uploading photo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
