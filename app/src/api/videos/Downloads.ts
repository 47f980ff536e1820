import {Observable} from '@physio/client';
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

/** The videos that one user keeps on this device. */
export class Downloads {
  /** By the video's path on the server. */
  readonly videos = new Observable<Record<string, Download | undefined>>({});
  private owner: {userId: string} | null = null;
  private tidied: Promise<void> = Promise.resolve();
  private queue: Promise<unknown> = Promise.resolve();

  /** Takes up this user's videos and erases all others. Null erases every one. */
  giveTo(userId: string | null): Promise<void> {
    const owner = (this.owner = userId === null ? null : {userId});
    this.videos.set({});
    this.queue = this.tidied = this.tidied
      .then(async () => {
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
  async save(paths: readonly string[]): Promise<boolean> {
    const {owner} = this;
    if (!owner) return false;
    const results = paths.map(async path => {
      if (this.videos.get()[path] !== undefined) return true;
      this.note(path, 0);
      return (this.queue = this.queue.then(() => this.saveOne(owner, path)));
    });
    return (await Promise.all(results)).every(Boolean);
  }

  async discard(paths: readonly string[]): Promise<void> {
    const {owner} = this;
    if (!owner) return;
    for (const path of paths) {
      await videoStore.discardVideo(nameOf(owner.userId, path));
      this.note(path, undefined);
    }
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
