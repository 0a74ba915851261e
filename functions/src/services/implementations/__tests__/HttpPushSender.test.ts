import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { HttpPushSender } from '@/functions/src/services/implementations/HttpPushSender';

async function sendToGateway(platform, status = 200) {
  let received;
  const server = createServer(async (request, response) => {
    received = { authorization: request.headers.authorization, body: await json(request) };
    response.writeHead(status, { Connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const sender = new HttpPushSender({
    url: `http://127.0.0.1:${server.address().port}/api/push`,
    accessToken: 'secret',
    iosTopic: 'app.dayroll',
  });
  await sender
    .send(
      { token: 'device', platform },
      { title: 'Dayroll', body: 'Ana liked your post', link: 'dayroll://media/1' },
    )
    .finally(() => server.close());
  return received;
}

test('posts an iOS notification with its topic and link', async () => {
  expect(await sendToGateway('ios')).toEqual({
    authorization: 'Bearer secret',
    body: {
      notifications: [
        {
          tokens: ['device'],
          platform: 1,
          topic: 'app.dayroll',
          title: 'Dayroll',
          message: 'Ana liked your post',
          data: { body: { link: 'dayroll://media/1' } },
        },
      ],
    },
  });
});

test('sends Android the link as a JSON string', async () => {
  expect((await sendToGateway('android')).body.notifications[0]).toMatchObject({
    platform: 2,
    data: { body: '{"link":"dayroll://media/1"}' },
  });
});

test('rejects when the gateway refuses', async () => {
  await expect(sendToGateway('ios', 401)).rejects.toThrow('the push gateway returned status 401');
});
