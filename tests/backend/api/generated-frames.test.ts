// Each frame is a valid one with one field replaced, so that it gets as far as it can.

import { ERROR_STATUS } from '@tuleruta/contract/errors';
import { clientFrame } from '@tuleruta/contract/socket';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { SocketClient } from '../../../dev/server/socket-client';
import { buildArbitrary, MALFORMED_VALUES } from '../support/generated-input';
import { createScenario } from '../support/scenario';
import { setUpSharedWorld } from '../support/shared-world';

const VALID_FRAME_COUNT = 50;

const world = setUpSharedWorld();

test.each(clientFrame.options.map((schema) => [schema.shape.type.value, schema]))(
  'valid and malformed %s frames cause no server error',
  async (_type, schema) => {
    const { rider, request } = await createScenario(world);
    const { conversationId } = request;
    const socket = await SocketClient.connect(rider);
    onTestFinished(() => socket.close());

    const validFrames = fc.sample(buildArbitrary(schema, [conversationId]), VALID_FRAME_COUNT);
    for (const frame of validFrames) socket.sendFrame({ ...frame, clientId: crypto.randomUUID() });
    for (const field of Object.keys(schema.shape)) {
      for (const value of MALFORMED_VALUES) {
        const clientId = crypto.randomUUID();
        socket.sendFrame({ ...validFrames[0], conversationId, clientId, [field]: value });
      }
    }
    // Sends and reads are each handled in order, so these replies follow all the others.
    const { seq } = await socket.sendMessage(conversationId, 'Still connected');
    await socket.markRead(conversationId, seq);

    const serverErrors = socket.getFrames('error').filter(({ code }) => ERROR_STATUS[code] >= 500);
    expect(serverErrors).toEqual([]);
  },
);

test('a malformed token in the first frame is refused as UNAUTHENTICATED', async () => {
  for (const token of MALFORMED_VALUES) {
    const socket = await SocketClient.openUnauthenticated(world.url);
    socket.sendFrame({ type: 'auth', token });
    await socket.closed;
    expect(socket.frames).toEqual([{ type: 'error', code: 'UNAUTHENTICATED' }]);
  }
});
