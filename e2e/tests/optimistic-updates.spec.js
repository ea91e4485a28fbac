const { getButton, getText } = require('../support/actions');
const { chatFixtures, chooseMessageAction, getMessage, postMessages } = require('../support/chat');
const { openApp } = require('../support/members');
const { matchApiPath } = require('../support/requests');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

/** Hold the writes to an API `path`. The returned function makes the one held fail. */
async function holdWrites(page, path) {
  const heldRoutes = [];
  await page.route(matchApiPath(path), (route) =>
    route.request().method() === 'GET' ? route.continue() : heldRoutes.push(route),
  );
  return async function failWrite() {
    await expect.poll(() => heldRoutes.length).toBe(1);
    await heldRoutes[0].abort();
  };
}

async function expectRollback(optimisticResult, failWrite) {
  await expect(optimisticResult).toBeVisible();
  await failWrite();
  await expect(optimisticResult).toBeHidden();
}

test('a reaction shows at once, and rolls back', async ({ page, ana, bia, room }) => {
  const [message] = await postMessages(bia, room, 'Finished the quilt');
  const failWrite = await holdWrites(page, `/messages/${message.id}/reaction`);
  await openApp(page, ana, room.path);

  await chooseMessageAction(page, 'Finished the quilt', 'Love');

  await expectRollback(getButton(getMessage(page, 'Finished the quilt'), /^Love/), failWrite);
});

test('silencing a chat shows at once, and rolls back', async ({ page, ana, room }) => {
  const failWrite = await holdWrites(page, `/channels/${room.id}`);
  await openApp(page, ana, room.path);

  await getButton(page, 'More').click();
  await getButton(page, /^Silence/).click();

  await expectRollback(getButton(page, /Quilters.*Silenced/), failWrite);
});

test('unsaving a message shows at once, and rolls back', async ({ page, ana, bia, room }) => {
  const [message] = await postMessages(bia, room, 'Use a walking foot');
  await ana.api.put(`/saved-messages/${message.id}`);
  const failWrite = await holdWrites(page, `/saved-messages/${message.id}`);
  await openApp(page, ana, '/chat/saved');

  await getButton(page, 'Remove from saved').click();

  await expectRollback(getText(page, 'Nothing saved yet'), failWrite);
});

test('a favourite shows at once, and rolls back', async ({ page, ana }) => {
  const [item] = (await ana.api.get('/catalog')).items;
  const failWrite = await holdWrites(page, `/catalog/${item.id}/favourite`);
  await openApp(page, ana, `/catalog/${item.id}`);

  await getButton(page, 'Add to favourites').click();

  await expectRollback(getButton(page, 'Remove from favourites'), failWrite);
});

test('going to an event shows at once, and rolls back', async ({ page, ana }) => {
  const event = (await ana.api.get('/announcements')).items.find((post) => post.isUpcoming);
  await ana.api.put(`/announcements/${event.id}/receipt`, {});
  const failWrite = await holdWrites(page, `/announcements/${event.id}/receipt`);
  await openApp(page, ana, `/news/${event.id}`);

  await page.getByRole('checkbox', { name: 'I’ll go' }).click();

  await expectRollback(page.getByRole('checkbox', { name: 'Going' }), failWrite);
});

test('marking all notifications shows at once, and rolls back', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await postMessages(bia, room, { text: `@${ana.username} look`, mentions: [ana.id] });
  const failWrite = await holdWrites(page, '/notifications/read');
  await openApp(page, ana, '/notifications');

  await getButton(page, 'Mark all as read').click();
  await expect(getText(page, 'New')).toBeHidden();
  await failWrite();

  await expect(getText(page, 'New')).toBeVisible();
});
