import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../testing/renderApp';
import { savePickerPathname } from './photoRecovery';

const PHOTO = { name: 'photo.jpg', mime: 'image/jpeg', size: 1000, formPart: 'content' };
const ATELIER = { name: 'Ateliê Marina', logoId: null, defaultValidityDays: 14 };

test.each([
  ['/settings/profile', 'Change profile photo'],
  ['/settings/atelier', 'Change logo'],
])('%s cannot be saved while its photo uploads', async (path, label) => {
  await renderApp(path, {
    adapters: { pickers: { pickPhoto: async () => PHOTO, recoverPhoto: async () => null } },
    responses: { 'GET /me/atelier': ATELIER },
  });

  fireEvent.press(await screen.findByRole('button', { name: label }));
  fireEvent.press(await screen.findByRole('button', { name: 'Choose from library' }));
  await screen.findByLabelText('Uploading photo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a photo taken while the app was ended is uploaded on the screen that asked for it', async () => {
  async function recoverPhoto() {
    await savePickerPathname('/settings/profile');
    return PHOTO;
  }

  await renderApp('/', { adapters: { pickers: { recoverPhoto } } });

  expect(await screen.findByLabelText('Uploading photo')).toBeOnTheScreen();
});
