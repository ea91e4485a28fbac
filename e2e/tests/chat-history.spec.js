const { getButton, getText } = require('../support/actions');
const { buildNumberedTexts, chatFixtures, getMessage, postMessages } = require('../support/chat');
const { openApp } = require('../support/members');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

test('a room opens at the first unread message, and jumps to the latest', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await postMessages(ana, room, ...buildNumberedTexts(70, 'Own'));
  await postMessages(bia, room, ...buildNumberedTexts(130));
  await openApp(page, ana, room.path);

  await expect(getText(page, 'New messages')).toBeInViewport();
  await expect(getMessage(page, 'Note 1.')).toBeInViewport();
  await getButton(page, 'Jump to latest message').click();

  await expect(getMessage(page, 'Note 130.')).toBeInViewport();
  await expect.poll(async () => (await ana.api.get(`/channels/${room.id}`)).unread).toBe(0);
});

test('a room that opens at its first message offers the jump to the latest', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await postMessages(bia, room, ...buildNumberedTexts(30));
  await openApp(page, ana, room.path);

  await getButton(page, 'Jump to latest message').click();

  await expect(getMessage(page, 'Note 30.')).toBeInViewport();
});

test('a room keeps its opening message when an older page arrives at once', async ({
  page,
  ana,
  room,
}) => {
  await postMessages(
    ana,
    room,
    ...buildNumberedTexts(70),
    'Oldest loaded',
    ...buildNumberedTexts(49, 'Later'),
  );
  await openApp(page, ana, '/community');
  await getButton(page, /^Quilters/).click();
  await expect(getMessage(page, 'Later 49.')).toBeInViewport();
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('Oldest loaded');
  await getButton(page, /Oldest loaded/).click();

  await expect(getMessage(page, 'Note 70.')).toBeAttached();
  await expect(getMessage(page, 'Later 1.')).toBeInViewport();
});

test('an older page is added without moving the messages on screen', async ({
  page,
  ana,
  room,
}) => {
  await postMessages(ana, room, ...buildNumberedTexts(120));
  const olderRequest = new Promise((resolve) => page.route(/messages\?before=71/, resolve));
  await openApp(page, ana, room.path);
  await getMessage(page, 'Note 120.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getText(page, 'Note 71.')).toBeInViewport({ timeout: 300 });
  }).toPass();
  const getPosition = async () => (await getText(page, 'Note 75.').boundingBox()).y;
  await getText(page, 'Note 75.').hover();
  const expectedPosition = await getPosition();

  await (await olderRequest).continue();

  await expect(getMessage(page, 'Note 69.')).toBeAttached();
  await expect.poll(async () => Math.abs((await getPosition()) - expectedPosition)).toBeLessThan(8);
});

test('new messages scroll into view at the end of the list', async ({ page, ana, bia, room }) => {
  await postMessages(ana, room, ...buildNumberedTexts(30));
  await openApp(page, ana, room.path);
  await expect(getMessage(page, 'Note 30.')).toBeInViewport();

  await postMessages(bia, room, ...buildNumberedTexts(5, 'Fresh'));

  await expect(getMessage(page, 'Fresh 5.')).toBeInViewport();
  await expect.poll(async () => (await ana.api.get(`/channels/${room.id}`)).unread).toBe(0);
});

test('a new message does not move a member who has scrolled up', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await postMessages(ana, room, ...buildNumberedTexts(40));
  await openApp(page, ana, room.path);
  await getMessage(page, 'Note 40.').hover();
  await page.mouse.wheel(0, -900);
  await expect(getButton(page, 'Jump to latest message')).toBeVisible();

  await postMessages(bia, room, 'Fresh');

  await expect(getText(page, '1')).toBeVisible();
  await expect(getMessage(page, 'Note 20.')).toBeInViewport();
});

test('pressing a reply’s preview goes to a message that was not loaded', async ({
  page,
  ana,
  room,
}) => {
  const messages = await postMessages(ana, room, ...buildNumberedTexts(150));
  await postMessages(ana, room, { text: 'About that', replyToId: messages[19].id });
  await openApp(page, ana, room.path);

  await getButton(page, 'In reply to You: Note 20.').click();

  await expect(getMessage(page, 'Note 21.')).toBeInViewport();
});

test('a search across chats opens its result in context', async ({ page, ana, room }) => {
  await postMessages(
    ana,
    room,
    ...buildNumberedTexts(60),
    'Algodão egípcio',
    ...buildNumberedTexts(90, 'Later'),
  );
  await openApp(page, ana, '/community');

  await page.getByRole('searchbox').fill('algodao');
  await getButton(page, /Algodão egípcio/).click();

  await expect(getMessage(page, 'Algodão egípcio')).toBeInViewport();
  await expect(getMessage(page, 'Later 1.')).toBeInViewport();
});

test('a search in a room scrolls to its result', async ({ page, ana, room }) => {
  await postMessages(ana, room, ...buildNumberedTexts(45));
  await openApp(page, ana, room.path);

  await getButton(page, 'Search this chat').click();
  await page.getByRole('searchbox').fill('note 7.');
  await getButton(page, /Note 7\./).click();

  await expect(getMessage(page, 'Note 7.')).toBeInViewport();
});
