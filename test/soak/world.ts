import type { LocalBackend } from '../../dev/backend';
import { createRandom, type Random } from '../../dev/samples/random';
import { Device } from './device';
import { anyEdit } from './edits';
import { AccountModel } from './model';
import { Network } from './network';

const ACCOUNTS = ['first', 'second'];
const DEVICES = ['a', 'b', 'c', 'd', 'e'];

/** The devices, the accounts that they share, and the model of each account. */
export class World {
  readonly random: Random;
  readonly network = new Network(this);
  readonly counts: Record<string, number> = {};
  readonly accounts = ACCOUNTS.map((name) => ({ name, userId: '', model: new AccountModel() }));
  readonly devices: Device[];
  private serial = 0;

  constructor(
    readonly backend: LocalBackend,
    seed: number,
    readonly passTime: (ms: number) => void,
  ) {
    this.random = createRandom(seed);
    this.devices = DEVICES.map((name) => new Device(name, backend.url, this.network.adapterFor));
  }

  async start() {
    for (const account of this.accounts)
      account.userId = (await this.backend.signIn({ account: account.name })).user.id;
    for (const device of this.devices) await device.start();
  }

  count(what: string, times = 1) {
    this.counts[what] = (this.counts[what] ?? 0) + times;
  }

  accountOn(device: Device) {
    return this.accounts.find(({ userId }) => userId === device.state.user?.id);
  }

  async edit(device: Device, choose = anyEdit) {
    const wish = choose({ random: this.random, records: device.state.store.records, serial: ++this.serial });
    if (!wish) return;
    const edit = await device.edit(wish);
    const account = this.accountOn(device);
    if (!edit) this.count('edits blocked by the plan');
    else if (account) account.model.add(edit);
    else device.guestEdits.push(edit);
  }

  async signIn(device: Device, { name }) {
    if (device.state.token) await device.session.end(device.state.token);
    await device.session.signIn(await this.backend.signIn({ account: name }), name);
    this.adoptGuestEdits(device);
  }

  async restart(device: Device) {
    await device.start();
    this.adoptGuestEdits(device);
  }

  private adoptGuestEdits(device: Device) {
    const account = this.accountOn(device);
    if (!account) return;
    this.count('guest edits moved into an account', device.guestEdits.length);
    for (const edit of device.guestEdits.splice(0)) account.model.add(edit);
  }
}
