import { expect } from './fixtures';

/** Opens `path`, and waits until the server has registered the app's WebSocket. */
export const openWithLiveUpdates = async (page, path) => {
  const frames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );
  await page.goto(path);
  await expect.poll(() => frames).toContainEqual(expect.stringContaining('registered'));
};
