import {Observable} from '@physio/client';
import type {Plan} from '@physio/contract';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {videoStore} from '@/lib/videos';
import type {PlayableVideo} from '@/lib/videos/types';
import {publicAddress, transferVideo} from './remote';

/** 'saved', or how much of the video has arrived, from 0 to 1. */
export type Download = 'saved' | number;

// A path such as /media/<id> as one file name, and back.
const nameOf = (userId: string, path: string): string =>
  userId + path.replaceAll('/', '_');
const pathOf = (userId: string, name: string): string =>
  name.slice(userId.length).replaceAll('_', '/');

/** A plan, and its videos' paths on the server. */
export interface PlanVideos {
  planId: string;
  paths: readonly string[];
}

export function videosOf({id, items}: Plan): PlanVideos {
  const paths = [...new Set(items.map(item => item.exercise.videoUrl))];
  return {planId: id, paths};
}

// One row for each user who has downloads.
const storage = createAsyncStorage('downloads');

/** The videos that one user keeps on this device. */
export class Downloads {
  /** By the video's path on the server. */
  readonly videos = new Observable<Record<string, Download | undefined>>({});
  /** The plans that the user has downloaded. A video stays while one of them has it. */
  readonly plans = new Observable<readonly PlanVideos[]>([]);
  /** Release 0.1.0 kept videos without saying for which plans. */
  private knowsPlans = false;
  private owner: {userId: string} | null = null;
  private tidied: Promise<void> = Promise.resolve();
  private queue: Promise<unknown> = Promise.resolve();

  /** Takes up this user's videos and erases all others. Null erases every one. */
  giveTo(userId: string | null): Promise<void> {
    const owner = (this.owner = userId === null ? null : {userId});
    this.videos.set({});
    this.plans.set([]);
    this.knowsPlans = false;
    this.queue = this.tidied = this.tidied
      .then(async () => {
        await this.restorePlans(owner);
        await videoStore.keepOnlyVideos(
          name => owner !== null && name.startsWith(owner.userId),
        );
        for (const name of await videoStore.listSavedVideos())
          if (owner && this.owner === owner)
            this.note(pathOf(owner.userId, name), 'saved');
      })
      // With no storage to read, videos still play from the server.
      .catch(() => undefined);
    return this.tidied;
  }

  /** Downloads those that are missing, one at a time. False if any failed. */
  async save(plan: PlanVideos): Promise<boolean> {
    const {owner} = this;
    await this.tidied;
    if (!owner || this.owner !== owner) return false;
    const stored = this.keep([...this.plansBut(plan.planId), plan]);
    const results = plan.paths.map(async path => {
      if (this.videos.get()[path] !== undefined) return true;
      this.note(path, 0);
      return (this.queue = this.queue.then(() => this.saveOne(owner, path)));
    });
    const isStored = stored.then(
      () => true,
      () => false,
    );
    return (await Promise.all([isStored, ...results])).every(Boolean);
  }

  discard(planId: string): Promise<void> {
    return this.keep(this.plansBut(planId));
  }

  /** Given all of the user's plans, it removes the videos of any other. */
  async keepOnly(existing: readonly PlanVideos[]): Promise<void> {
    const {owner} = this;
    await this.tidied;
    if (this.owner !== owner) return;
    const isDownloaded = ({planId, paths}: PlanVideos): boolean =>
      this.knowsPlans
        ? this.plans.get().some(plan => plan.planId === planId)
        : paths.every(path => this.videos.get()[path] === 'saved');
    await this.keep(existing.filter(isDownloaded));
  }

  /** The saved copy if there is one, or else the server's. */
  async open(path: string): Promise<PlayableVideo | undefined> {
    await this.tidied;
    if (this.owner && this.videos.get()[path] === 'saved') {
      const saved = await videoStore
        .openSavedVideo(nameOf(this.owner.userId, path))
        .catch(() => this.note(path, undefined));
      if (saved) return saved;
    }
    const uri = publicAddress(path);
    return uri
      ? {source: {uri}}
      : transferVideo(path, videoStore.openProtectedVideo);
  }

  private plansBut(planId: string): PlanVideos[] {
    return this.plans.get().filter(plan => plan.planId !== planId);
  }

  /** Reads the owner's row, and erases anyone else's. */
  private async restorePlans(owner: {userId: string} | null): Promise<void> {
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key !== owner?.userId));
    const text = owner && (await storage.getItem(owner.userId));
    if (!text || this.owner !== owner) return;
    this.plans.set(JSON.parse(text) as PlanVideos[]);
    this.knowsPlans = true;
  }

  /** Makes these the downloaded plans, and deletes the videos that none of them has. */
  private async keep(plans: readonly PlanVideos[]): Promise<void> {
    const {owner} = this;
    if (!owner) return;
    this.plans.set(plans);
    this.knowsPlans = true;
    await storage.setItem(owner.userId, JSON.stringify(plans));

    for (const [path, download] of Object.entries(this.videos.get())) {
      const isNeeded = this.plans.get().some(({paths}) => paths.includes(path));
      if (download !== 'saved' || isNeeded || this.owner !== owner) continue;
      await videoStore.discardVideo(nameOf(owner.userId, path));
      this.note(path, undefined);
    }
  }

  private async saveOne(
    owner: {userId: string},
    path: string,
  ): Promise<boolean> {
    if (this.owner !== owner) return false;
    const name = nameOf(owner.userId, path);
    const result = await transferVideo(path, video =>
      videoStore.saveVideo(name, video, fraction => {
        // A last report may come after the download has ended.
        const running = typeof this.videos.get()[path] === 'number';
        if (this.owner === owner && running) this.note(path, fraction);
      }),
    );
    if (this.owner !== owner) {
      // The user signed out while it was on its way.
      await videoStore.discardVideo(name).catch(() => undefined);
      return false;
    }
    const saved = result !== undefined;
    this.note(path, saved ? 'saved' : undefined);
    return saved;
  }

  private note(path: string, download: Download | undefined): void {
    this.videos.set({...this.videos.get(), [path]: download});
  }
}

export const downloads = new Downloads();
