import fc from 'fast-check';

import { LocalTrackServices } from '@/dev/tracks/LocalTrackServices';
import { needsSync } from '@/domain/tracks/track';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';
import { MemoryTrackServer } from '@/tests/support/MemoryTrackServer';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';
import { createRecordedDraft, getCoordinateAt, TRACK_ORIGIN } from '@/tests/support/tracks';

import { TrackReconciler } from '../TrackReconciler';

const DRAFT = createRecordedDraft({ places: [] }, [TRACK_ORIGIN, getCoordinateAt(30)]);
const CONVERGENCE_ROUND_COUNT = 4;

/** Each edit appends its own number to a track's introduction. */
function getEditNumbers({ intro }): number[] {
  return intro.split(' ').filter(Boolean).map(Number);
}

/** Resolves with whether `operation` succeeded. */
function tryOperation(operation: Promise<unknown>) {
  return operation.then(
    () => true,
    () => false,
  );
}

class Simulation {
  readonly server = new MemoryTrackServer();
  readonly phones = [this.launchPhone(new Map()), this.launchPhone(new Map())];
  readonly acceptedEdits = new Set<number>();
  /** The edits that the user saw in a track when they asked to delete it. */
  readonly deletedEdits = new Set<number>();
  readonly deletedIds = new Set<string>();
  private editCount = 0;

  launchPhone(files) {
    const fileStore = new FaultyFileStore(files);
    const { tracks } = new LocalTrackServices(fileStore);
    return { fileStore, tracks, reconciler: new TrackReconciler(tracks, this.server) };
  }

  async restartPhone(phoneIndex) {
    this.phones[phoneIndex] = this.launchPhone(this.phones[phoneIndex].fileStore.files);
    await this.phones[phoneIndex].tracks.readTrack('original');
  }

  async editTrack({ tracks }, track) {
    const editNumber = (this.editCount += 1);
    const edit = tracks.editTrack(track.id, (content) => ({
      ...content,
      intro: `${content.intro} ${editNumber}`,
    }));
    if (await tryOperation(edit)) this.acceptedEdits.add(editNumber);
  }

  async deleteTrack({ tracks }, track) {
    getEditNumbers(track).forEach((editNumber) => this.deletedEdits.add(editNumber));
    if (await tryOperation(tracks.deleteTrack(track.id))) this.deletedIds.add(track.id);
  }

  async syncPhone({ tracks, reconciler }) {
    const trackIds = new Set([...tracks.listTracks().map(({ id }) => id), ...this.server.tracks.keys()]);
    for (const trackId of trackIds) await reconciler.reconcileTrack(trackId);
  }

  /** Syncs until the connection drops, while the user acts during one of the requests. */
  async syncWithFaults(phone, step) {
    let requestIndex = 0;
    this.server.remainingRequestCount = step.requestCount ?? Infinity;
    this.server.losesAcknowledgement = step.losesAcknowledgement;
    this.server.onRequest = async () => {
      requestIndex += 1;
      if (requestIndex === step.index) await this.runStep({ ...step, action: step.concurrentAction });
    };
    await tryOperation(this.syncPhone(phone));
    Object.assign(this.server, { remainingRequestCount: Infinity, onRequest: async () => {} });
  }

  async runStep(step) {
    const phone = this.phones[step.phoneIndex];
    const liveTracks = phone.tracks.listTracks().filter(({ isDeleted }) => !isDeleted);
    const track = liveTracks[step.index % liveTracks.length];
    if (step.action === 'edit' && track) await this.editTrack(phone, track);
    if (step.action === 'delete' && track) await this.deleteTrack(phone, track);
    if (step.action === 'sync') await this.syncWithFaults(phone, step);
    if (step.action === 'kill') phone.fileStore.scheduleKill(step.index);
    if (step.action === 'toggleDisk') phone.fileStore.isDiskFull = !phone.fileStore.isDiskFull;
  }

  async syncAllPhones() {
    for (const phone of this.phones) await this.syncPhone(phone);
  }
}

/** Runs `steps`, then lets both phones sync without faults. Returns the server's live tracks too. */
async function runSchedule(steps, isInitiallySynced = true) {
  const simulation = new Simulation();
  await simulation.phones[0].tracks.createTrack('original', DRAFT);
  if (isInitiallySynced) await simulation.syncAllPhones();
  for (const step of steps) {
    await simulation.runStep(step);
    if (simulation.phones[step.phoneIndex].fileStore.isKilled) await simulation.restartPhone(step.phoneIndex);
  }
  await Promise.all([simulation.restartPhone(0), simulation.restartPhone(1)]);
  for (let round = 0; round < CONVERGENCE_ROUND_COUNT; round += 1) await simulation.syncAllPhones();
  const storedTracks = [...simulation.server.tracks.values()].filter(({ document }) => !document.deletedAt);
  return { ...simulation, storedTracks, documents: storedTracks.map(({ document }) => document) };
}

function createSchedules(phoneCount) {
  const step = fc.record({
    phoneIndex: fc.nat(phoneCount - 1),
    action: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom('edit', 'sync') },
      { weight: 1, arbitrary: fc.constantFrom('kill', 'toggleDisk', 'delete') },
    ),
    index: fc.nat(6),
    requestCount: fc.option(fc.nat(4), { freq: 2 }),
    losesAcknowledgement: fc.boolean(),
    concurrentAction: fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom('none', 'edit') },
      fc.constant('delete'),
    ),
  });
  return fc.array(step, { maxLength: 25, size: 'max' });
}

function assertProperty(phoneCount, check) {
  const property = fc.asyncProperty(
    createSchedules(phoneCount),
    fc.boolean(),
    async (steps, isInitiallySynced) => {
      check(await runSchedule(steps, isInitiallySynced));
    },
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('every accepted edit is stored, once per track and in order, unless the user deleted it', () =>
  assertProperty(2, ({ documents, acceptedEdits, deletedEdits }) => {
    const editLists = documents.map(getEditNumbers);
    const storedEdits = editLists.flat();

    expect(
      [...acceptedEdits].filter((edit) => !storedEdits.includes(edit) && !deletedEdits.has(edit)),
    ).toEqual([]);
    expect(editLists).toEqual(
      editLists.map((edits) => [...new Set(edits)].sort((first, second) => first - second)),
    );
  }));

test('both phones converge on the tracks that nobody deleted, each with its points', () =>
  assertProperty(2, ({ phones, documents, storedTracks, deletedIds }) => {
    const describeTracks = (tracks) => tracks.map(({ id, intro }) => `${id}: ${intro}`).sort();

    for (const { tracks } of phones) {
      expect(describeTracks(tracks.listTracks())).toEqual(describeTracks(documents));
      expect(tracks.listTracks().filter(needsSync)).toEqual([]);
    }
    expect(documents.filter(({ id }) => deletedIds.has(id))).toEqual([]);
    expect(storedTracks.filter(({ chunks }) => !chunks[0])).toEqual([]);
  }));

test('edits on a single phone never produce a copy', () =>
  assertProperty(1, ({ server }) => expect([...server.tracks.keys()]).toEqual(['original'])));
