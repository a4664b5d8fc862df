import {TestDisk} from '@smetka/core/test/sync/TestDisk';
import {Mutex} from 'async-mutex';
import {FakeEmitter} from '../../../dev/standIns/FakeEmitter.js';
import {sendHttpRequest, startDevice} from './devices.js';

/** Tabs that share one storage, one cookie, the locks and one message channel. */
export class TestBrowser {
  disk = new TestDisk();
  cookie = '';
  /** While set, no tab receives a message, as when the browser has frozen it. */
  isChannelPaused = false;
  #locks = {sync: new Mutex(), uploads: new Mutex(), storage: new Mutex()};
  #channels = [];

  async #sendRequest(request) {
    request.headers.set('Cookie', this.cookie);
    const response = await sendHttpRequest(request);
    this.cookie =
      response.headers['set-cookie']?.[0].split(';')[0] ?? this.cookie;
    return response;
  }

  openTab(server) {
    const ownChannel = new FakeEmitter();
    this.#channels.push(ownChannel);
    return startDevice(server, {
      disk: this.disk,
      device: {
        platform: 'web',
        getName: () => 'Chrome',
        getLanguage: () => 'en',
      },
      sendRequest: request => this.#sendRequest(request),
      tabs: {
        runExclusive: (runTask, lockName = 'sync') =>
          this.#locks[lockName].runExclusive(runTask),
        addChangeListener: ownChannel.addListener,
        notifyChange: () =>
          this.#channels
            .filter(channel => channel !== ownChannel && !this.isChannelPaused)
            .forEach(channel => channel.emitEvent()),
      },
    });
  }
}
