// A real SMTP server on a free loopback port, which keeps the messages that it accepts.
import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

export const UNKNOWN_MAILBOX = 'unknown@smetka.test';

export async function startMailServer() {
  const messagesByAddress = new Map();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({address}, _session, callback) =>
      callback(
        address === UNKNOWN_MAILBOX ? new Error('No such mailbox') : null,
      ),
    onData: async (stream, {envelope}, callback) => {
      messagesByAddress.set(
        envelope.rcptTo[0].address,
        await PostalMime.parse(await buffer(stream)),
      );
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    getMessage: address => messagesByAddress.get(address),
    getCode: address => /\d{6}/.exec(messagesByAddress.get(address).text)[0],
    stopServer: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
