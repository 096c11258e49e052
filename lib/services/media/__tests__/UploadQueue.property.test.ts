import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { AppError } from '@/domain/errors';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { SAMPLE_FILES } from '@/tests/support/media';
import { createMediaContext } from '@/tests/support/mediaContext';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';

import { importMedia } from '../importMedia';
import { UploadQueue } from '../UploadQueue';

/** The real queue between a user and a media store whose responses the schedule determines. */
class UploadSimulation {
  /** Media whose `enqueueUpload` resolved, in order. */
  acceptedMedia = [];
  /** Ids for which a discard was attempted, and those for which it resolved. */
  discardedIds = new Set();
  deletedIds = new Set();
  releasedIds = new Set();
  /** Ids in the order of their first transfer. */
  transferredIds = new Set();
  /** Ids that were transferred again after the queue had published their MediaRef. */
  repeatedIds = [];
  storedObjects = new Set();
  publishedIds = new Set();
  pendingTransfers = [];

  async restartQueue() {
    this.queue?.stop();
    if (this.context) this.context.fileStore.isKilled = true;
    this.pendingTransfers = [];
    this.context = createMediaContext(new FaultyFileStore(this.context?.fileStore.files));
    this.context.mediaStore = {
      getUrl: ({ id }) => id,
      upload: (media) => this.startTransfer(media),
      remove: async (url) => void this.storedObjects.delete(url),
    };
    this.queue = new UploadQueue(this.context);
    this.queue.store.subscribe((states) => {
      for (const id in states) if (states[id].status === 'uploaded') this.publishedIds.add(id);
    });
    await this.queue.start();
  }

  startTransfer({ id, path, sizeBytes }) {
    this.transferredIds.add(id);
    if (this.publishedIds.has(id)) this.repeatedIds.push(id);
    const hasFile = this.context.fileStore.files.get(path) !== undefined;
    return new Promise((resolve, reject) => {
      this.pendingTransfers.push(({ isStored, isAcknowledged }) => {
        if (hasFile && isStored) this.storedObjects.add(id);
        if (hasFile && isAcknowledged) resolve({ url: id, sizeBytes });
        else reject(new AppError('common/UNREACHABLE'));
      });
    });
  }

  async enqueueImage() {
    const media = await importMedia(this.context, SAMPLE_FILES.image);
    await this.queue.enqueueUpload(media);
    this.acceptedMedia.push(media);
  }

  async discardMedia(index) {
    const media = this.acceptedMedia[index];
    if (!media || this.releasedIds.has(media.id)) return;
    this.discardedIds.add(media.id);
    await this.queue.discardAttachment(media);
    this.deletedIds.add(media.id);
  }

  async releaseMedia(index) {
    const id = this.acceptedMedia[index]?.id;
    if (this.queue.getMediaRef(id)) this.releasedIds.add(id);
    await this.queue.releaseUpload(id);
  }

  settleTransfer(index, outcome) {
    this.pendingTransfers.splice(index % this.pendingTransfers.length, 1)[0]?.(outcome);
  }

  async runStep(name, index) {
    const { deviceStatus, fileStore } = this.context;
    const steps = {
      enqueue: () => this.enqueueImage(),
      discard: () => this.discardMedia(index),
      release: () => this.releaseMedia(index),
      restart: () => this.restartQueue(),
      complete: () => this.settleTransfer(index, { isStored: true, isAcknowledged: true }),
      loseAcknowledgement: () => this.settleTransfer(index, { isStored: true }),
      fail: () => this.settleTransfer(index, {}),
      toggleOnline: () => deviceStatus.setState({ isOnline: !deviceStatus.getState().isOnline }),
      toggleDiskFull: () => (fileStore.isDiskFull = !fileStore.isDiskFull),
      kill: () => fileStore.scheduleKill(index),
    };
    // A rejection is an operation that the user saw fail.
    await Promise.allSettled([steps[name]()]);
    await flushPromises();
    if (this.context.fileStore.isKilled) await this.restartQueue();
  }

  /** Runs `schedule`, then restarts without faults and completes every transfer. */
  async runSchedule(schedule) {
    await this.restartQueue();
    for (const [name, index] of schedule) await this.runStep(name, index);
    await this.runStep('restart');
    while (this.pendingTransfers.length > 0) await this.runStep('complete', 0);
  }
}

const stepNames = fc.oneof(
  fc.constantFrom('enqueue', 'complete'),
  fc.constantFrom(
    'discard',
    'release',
    'restart',
    'loseAcknowledgement',
    'fail',
    'toggleOnline',
    'toggleDiskFull',
    'kill',
  ),
);
const schedules = fc.array(fc.tuple(stepNames, fc.nat(4)), { maxLength: 40, size: 'max' });

test('the store receives exactly the undiscarded uploads, once each and in order, under any fault schedule', () =>
  fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      const simulation = new UploadSimulation();

      await simulation.runSchedule(schedule);

      const { queue, storedObjects, releasedIds, discardedIds, deletedIds, transferredIds } = simulation;
      const expectedIds = simulation.acceptedMedia.map(({ id }) => id).filter((id) => !discardedIds.has(id));
      const isDelivered = (id) => storedObjects.has(id) && (releasedIds.has(id) || queue.getMediaRef(id));
      expect({
        delivered: [...transferredIds].filter((id) => expectedIds.includes(id) && isDelivered(id)),
        repeated: simulation.repeatedIds,
        undeleted: [...deletedIds].filter((id) => storedObjects.has(id)),
      }).toEqual({ delivered: expectedIds, repeated: [], undeleted: [] });
    }),
    PROPERTY_OPTIONS,
  ));
