import { AxiosError, getAdapter } from 'axios';

import type { Device } from './device';
import type { World } from './world';

const send = getAdapter('http');

/** Real HTTP, with the faults of a bad signal put between the app and the API. */
export class Network {
  isReliable = true;
  private readonly delayed = [];

  constructor(private readonly world: World) {}

  adapterFor = (device: Device) => async (config) => {
    if (this.isReliable) return send(config);
    const lost = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!device.isOnline || this.happens('lost requests', 0.05)) throw lost;
    if (this.happens('5xx answers', 0.02))
      throw Object.assign(lost, { response: { status: 502, headers: {}, data: '' } });
    if (this.happens('delayed requests', 0.02)) {
      this.delayed.push(config);
      throw lost;
    }
    if (this.happens('repeated requests', 0.05)) await send(config).catch(() => undefined);

    const [answer] = await Promise.allSettled([send(config)]);
    const { status } = answer.value ?? answer.reason.response ?? {};
    this.world.count(status ? `${status} answers` : 'dropped connections');
    if (this.happens('edits during a request', 0.15)) await this.world.edit(device);
    if (this.happens('lost replies', 0.07)) throw lost;
    if (answer.status === 'rejected') throw answer.reason;
    return answer.value;
  };

  /** A request that its sender gave up on long ago reaches the API after all. */
  async deliverLate() {
    if (this.delayed.length > 0) await send(this.delayed.shift()).catch(() => undefined);
  }

  private happens(fault: string, chance: number) {
    const happens = this.world.random.chance(chance);
    if (happens) this.world.count(fault);
    return happens;
  }
}
