/** An SMTP server that delivers nothing, with a control route that lists the received mail. */
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startJsonService } from './jsonService.mjs';

async function parseMessage(stream, envelope) {
  const { from, subject, text } = await simpleParser(stream);
  return {
    id: randomUUID(),
    from: from.text,
    to: envelope.rcptTo[0].address,
    subject,
    text,
    receivedAt: new Date().toISOString(),
  };
}

export async function startSmtpService() {
  const messages = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The server's connection pool keeps idle connections open, which would delay stop().
    closeTimeout: 1,
    onData(stream, session, acknowledge) {
      parseMessage(stream, session.envelope).then(message => {
        messages.unshift(message);
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', error => console.error(`Fake SMTP service: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const controlServer = await startJsonService({
    'GET /messages': request => {
      const recipient = new URL(request.url).searchParams.get('to')?.toLowerCase();
      return { body: messages.filter(({ to }) => !recipient || to.toLowerCase() === recipient) };
    },
  });

  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Voice Do Planner <no-reply@example.com>',
    },
    controlUrl: controlServer.baseUrl,
    async stop() {
      await controlServer.stop();
      await new Promise(resolve => smtpServer.close(resolve));
    },
  };
}
