import {
  createCluster,
  switchServer,
  type Cluster,
  type ServerProcess,
} from '../server/test/faults/support/cluster';
import {
  createEmail,
  createMember,
  EXPERIENCE_INPUT,
  postExperience,
  postReply,
} from '../server/test/support/fixtures';
import { startSmtpInbox } from '../server/test/support/smtp-inbox';
import { AppDriver } from './support/app-driver';
import { fillExperienceForm } from './support/flows';
import { interceptLiveSocket } from './support/network-faults';
import { expect, test } from './support/test';

const DRAFT_BODY = 'まだ誰にも話していない下書きです。';
const REPLY_BODY = 'つながらない間に届いた返信です';
let cluster: Cluster;

test.beforeEach(async () => {
  cluster = await createCluster();
});
test.afterEach(() => cluster.destroyCluster());

function createDriver({ page, translate }: AppDriver, server: ServerProcess) {
  return new AppDriver(page, server.url, translate);
}

/** Opens a new member's post, and resolves once the app watches it over the live socket. */
async function openLiveThread(driver: AppDriver, server: ServerProcess) {
  const member = await createMember(server);
  const { id } = await postExperience(member);
  const socket = await interceptLiveSocket(driver.page);
  await driver.openAs(member);
  await socket.waitUntilConnected();
  await Promise.all([
    driver.page.waitForResponse(/\/replies\?/),
    driver.entries.getByText(EXPERIENCE_INPUT.body).click(),
  ]);
  return { member, id };
}

test('the sign-in and the draft outlast a database outage and a reload during it', async ({
  app,
}) => {
  const server = await cluster.startProcess();
  const driver = createDriver(app, server);
  await driver.openAs(await createMember(server));
  await driver.pressButton('Share an experience');
  await fillExperienceForm(driver, DRAFT_BODY);

  cluster.proxy.startOutage('refused');
  await driver.pressButton('Post');
  await expect(driver.getMessage("Couldn't save — retry")).toBeVisible();
  await Promise.all([
    driver.page.waitForResponse((response) => response.status() === 503),
    driver.openPath(),
  ]);
  await cluster.proxy.endOutage();

  await driver.pressButton('Share an experience');
  await driver.pressButton('Post');
  await expect(driver.getEntry(DRAFT_BODY)).toBeVisible();
});

test('an open thread catches up after a database outage', async ({ app }) => {
  const [server, unaffectedServer] = await Promise.all([
    cluster.startProcess(),
    cluster.startProcess({ DATABASE_URL: cluster.databaseUrl }),
  ]);
  const driver = createDriver(app, server);
  const { member, id } = await openLiveThread(driver, server);

  cluster.proxy.startOutage('reset');
  await postReply(switchServer(member, unaffectedServer), id, REPLY_BODY);
  await cluster.proxy.endOutage();

  await expect(driver.getEntry(REPLY_BODY)).toBeVisible({ timeout: 60_000 });
});

test('an open thread catches up after the server is killed and restarted', async ({ app }) => {
  const server = await cluster.startProcess();
  const driver = createDriver(app, server);
  const { member, id } = await openLiveThread(driver, server);

  await server.stopProcess('SIGKILL');
  await cluster.startProcess({ PORT: new URL(server.url).port });
  await postReply(member, id, REPLY_BODY);

  await expect(driver.getEntry(REPLY_BODY)).toBeVisible({ timeout: 60_000 });
});

test('a relay that never answers shows that sign-in is unavailable', async ({ app }) => {
  const relay = await startSmtpInbox({ onConnect() {} });
  const server = await cluster.startProcess({ SMTP_URL: relay.url, SMTP_TIMEOUT_MS: '500' });
  const driver = createDriver(app, server);
  await driver.openPath();

  await driver.fillField('E-mail address', createEmail());
  await driver.pressButton('Send me a code');

  await expect(driver.getMessage('Sign-in unavailable, try again')).toBeVisible();
  await relay.close();
});
