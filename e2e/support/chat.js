const { readFileSync } = require('node:fs');

const { getButton, getField, pickFile } = require('./actions');
const { createMember, openApp, uploadFile } = require('./members');
const { getModalButton } = require('./sales');
const { expect } = require('./test');

const DEMO_DIRECTORY = `${__dirname}/../../dev/demo`;
const PHOTO_PATH = `${DEMO_DIRECTORY}/images/linen-apron.png`;
const LONG_NAME =
  'Maria da Conceição Albuquerque de Vasconcelos e Bragança Figueiredo dos Santinho';
const PDF_FILE = {
  name: 'molde-coração.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7 pattern'),
};

function createChatMember(displayName, options) {
  return createMember({ displayName, rulesAcceptedAt: new Date().toISOString(), ...options });
}

/** Two members, a channel that is deleted afterwards, and a page in a second browser context. */
const chatFixtures = {
  /* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
  moderator: ({}, provideFixture) =>
    createChatMember('Rita Moura', { role: 'moderator' }).then(provideFixture),
  ana: ({}, provideFixture) => createChatMember('Ana Lima').then(provideFixture),
  bia: ({}, provideFixture) => createChatMember('Bia Nunes').then(provideFixture),
  room: async ({ ana, bia }, provideFixture) => {
    const room = await ana.api.post('/dev/channels', { name: 'Quilters' });
    await provideFixture({ ...room, path: `/chat/${room.id}` });
    await bia.api.delete(`/dev/channels/${room.id}`).catch(() => null);
  },
  otherPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
};

/** Store messages from `member`. Each of `contents` is a text, or the fields of `message.send`. */
function postMessages(member, room, ...contents) {
  const buildFrame = (content) => ({
    channelId: room.id,
    ...(typeof content === 'string' ? { text: content } : content),
  });
  return member.api.post('/dev/messages', contents.map(buildFrame));
}

/** Upload a file of `dev/demo` as `member`. @returns {Promise<{attachmentId: string}>} */
async function uploadDemoFile(member, path) {
  const file = new File([readFileSync(`${DEMO_DIRECTORY}/${path}`)], path);
  return { attachmentId: await uploadFile(member, file) };
}

async function attachDemoPhotos(page, ...stems) {
  await getButton(page, 'Attach').click();
  const paths = stems.map((stem) => `${DEMO_DIRECTORY}/images/${stem}.png`);
  await pickFile(page, getButton(page, 'Choose from library'), paths);
}

async function startRecording(page, seconds = 2) {
  await getButton(page, 'Record a voice message').click();
  await expect(page.getByRole('timer')).toHaveText(new RegExp(`^0:0[${seconds}-9]$`));
}

function buildNumberedTexts(count, prefix = 'Note') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}.`);
}

function getMessage(page, text) {
  return page.getByTestId('message').filter({ hasText: text, visible: true });
}

async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

function openMessageActions(page, text) {
  return getButton(getMessage(page, text).first(), /Message actions$/).click();
}

async function chooseMessageAction(page, text, action) {
  await openMessageActions(page, text);
  await getModalButton(page, action).click();
}

/** Relay the page's socket, so that a test can drop frames in either direction or close it. */
async function interceptSocket(page) {
  const link = { isUp: true, dropsOutgoing: false, dropsIncoming: false, readyCount: 0 };
  await page.routeWebSocket(/\/ws\?/, (client) => {
    if (!link.isUp) return client.close();
    const server = client.connectToServer();
    // A frame that is relayed to a closing socket makes Chromium log an error.
    let isClosed = false;
    client.onMessage((frame) => isClosed || link.dropsOutgoing || server.send(frame));
    server.onMessage((frame) => {
      if (link.dropsIncoming) return;
      client.send(frame);
      if (JSON.parse(frame).type === 'ready') link.readyCount += 1;
    });
    link.close = () => {
      isClosed = true;
      return Promise.all([server.close(), client.close()]);
    };
  });
  return link;
}

/** Open the app at `path`, and resolve to the relay of its socket once that is ready. */
async function openConnectedApp(page, member, path) {
  const link = await interceptSocket(page);
  await openApp(page, member, path);
  await expect.poll(() => link.readyCount).toBe(1);
  return link;
}

function openChatList(page, member) {
  return openConnectedApp(page, member, '/community');
}

module.exports = {
  LONG_NAME,
  PDF_FILE,
  PHOTO_PATH,
  attachDemoPhotos,
  buildNumberedTexts,
  chatFixtures,
  chooseMessageAction,
  createChatMember,
  getMessage,
  interceptSocket,
  openChatList,
  openConnectedApp,
  openMessageActions,
  postMessages,
  sendText,
  startRecording,
  uploadDemoFile,
};
