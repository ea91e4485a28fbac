import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRefusal, renderApp } from '../../../testing/renderApp';

const COMPLETION_KEY = 'PUT /lessons/hem/completion';
const textLesson = {
  id: 'hem',
  number: 1,
  title: 'The rolled hem',
  kind: 'text',
  isCompleted: false,
  positionSeconds: 0,
  videoUrl: null,
  course: { id: 'finishes', title: 'Fine finishes', lessonIds: ['hem', 'bias'], completedCount: 0 },
  nextLesson: { id: 'bias', title: 'Bias binding' },
};
const videoLesson = { ...textLesson, kind: 'video', videoUrl: '/uploads/hem', positionSeconds: 95 };

async function openLesson(lesson, responses) {
  const getLesson = jest.fn(() => new Promise(() => {})).mockReturnValueOnce(lesson);
  const app = await renderApp('/academy/lessons/hem', {
    responses: {
      'GET /lessons/hem': getLesson,
      'POST /auth/web-session': { code: 'code-1' },
      [COMPLETION_KEY]: () =>
        onlineManager.isOnline() ? {} : Promise.reject(new Error('Offline')),
      ...responses,
    },
  });
  await screen.findByTestId('web-view');
  return app;
}

function postPageMessage(message) {
  fireEvent(screen.getByTestId('web-view'), 'message', JSON.stringify(message));
}

test('the end of a text lesson completes it and offers the next', async () => {
  await openLesson(textLesson);

  postPageMessage({ type: 'end' });

  expect(await screen.findByText('Next: Bias binding')).toBeOnTheScreen();
});

test('the end of a video completes the lesson', async () => {
  await openLesson(videoLesson);

  fireEvent(screen.getByTestId('video-player'), 'end');

  expect(await screen.findByText('Lesson complete')).toBeOnTheScreen();
});

test('the end of the notes does not complete a video lesson', async () => {
  const { requests } = await openLesson(videoLesson);

  postPageMessage({ type: 'end' });
  fireEvent(screen.getByTestId('video-player'), 'pause', { seconds: 97, duration: 600 });

  const listKeys = () => requests.map(({ key }) => key);
  await waitFor(() => expect(listKeys()).toContain('PUT /lessons/hem/position'));
  expect(listKeys()).not.toContain(COMPLETION_KEY);
});

test('the player gets the token and the saved position', async () => {
  await openLesson(videoLesson);

  expect(screen.getByTestId('video-player').props).toMatchObject({
    source: { uri: 'https://api.test/uploads/hem', headers: { Authorization: 'Bearer token-1' } },
    startSeconds: 95,
  });
});

test('a retry after a playback error resumes at the last position', async () => {
  await openLesson(videoLesson);
  fireEvent(screen.getByTestId('video-player'), 'progress', { seconds: 99, duration: 600 });
  fireEvent(screen.getByTestId('video-player'), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByTestId('video-player').props.startSeconds).toBe(99);
});

test('a failed completion is shown', async () => {
  const refusal = buildRefusal(422, { code: 'invalid', message: 'Not now.' });
  await openLesson(textLesson, { [COMPLETION_KEY]: refusal });

  fireEvent.press(screen.getByRole('button', { name: 'Mark complete' }));

  expect(await screen.findByText('Not now.')).toBeOnTheScreen();
});

test('a video that ends offline is completed on reconnection', async () => {
  await openLesson(videoLesson);
  act(() => onlineManager.setOnline(false));
  fireEvent(screen.getByTestId('video-player'), 'end');

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText('Lesson complete')).toBeOnTheScreen();
});

test('a finished course offers no next lesson', async () => {
  const course = { ...textLesson.course, completedCount: 2 };

  await openLesson({ ...textLesson, isCompleted: true, course });

  expect(screen.queryByRole('button', { name: 'Next lesson' })).toBeNull();
});

test('a link to another page of ours opens above the lesson', async () => {
  const { getPathname } = await openLesson(textLesson);

  postPageMessage({ type: 'link', path: '/rules' });

  await waitFor(() => expect(getPathname()).toBe('/web'));
});
